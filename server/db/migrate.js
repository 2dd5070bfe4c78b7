import { readdir } from "node:fs/promises";
import { Migrator } from "kysely";

const FOLDER = new URL("./migrations/", import.meta.url);

/** The column types whose names differ between the two databases. */
const COLUMN_TYPES = {
    sqlite: { bytes: "blob" },
    postgres: { bytes: "bytea" },
};

export async function migrate({ db, dialect }) {
    const migrations = {};
    for (const file of await readdir(FOLDER)) {
        const { up } = await import(new URL(file, FOLDER));
        migrations[file.replace(".js", "")] = { up: (trx) => up(trx, COLUMN_TYPES[dialect]) };
    }
    const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
}
