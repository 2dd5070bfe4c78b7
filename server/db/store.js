import { EventEmitter } from "node:events";
import { currentTime } from "../../contract/time.js";
import { migrate } from "./migrate.js";

/**
 * Opens the database, brings it up to date, and gives the two ways to use it. Both hand out a context,
 * `{ db, now }`, which rules and queries take as their first argument.
 */
export async function openStore({ databaseUrl, sqliteFile }, log) {
    const database = databaseUrl
        ? (await import("./postgres.js")).openPostgres(databaseUrl, log)
        : (await import("./sqlite.js")).openSqlite(sqliteFile);
    try {
        await migrate(database);
    } catch (error) {
        await database.close();
        throw error;
    }

    const committed = new EventEmitter({ captureRejections: true });
    committed.on("error", (err) => log.error({ err }, "A listener failed after a commit"));

    return {
        database,

        /** Emits what transactions `announce`, once they have committed. */
        committed,

        read: () => ({ db: database.db, now: currentTime() }),

        /**
         * Runs `work(tx)` in one transaction. It may be run again after a lost race, so it reaches the
         * world only through `tx.announce(topic, news)`. Writes that lock one row name it as their `queue`.
         */
        async write(work, { queue } = {}) {
            let announcements;
            const result = await database.transaction((db) => {
                announcements = [];
                const announce = (topic, news) => announcements.push([topic, news]);
                return work({ db, now: currentTime(), announce });
            }, queue);
            for (const [topic, news] of announcements) committed.emit(topic, news);
            return result;
        },

        close: database.close,
    };
}
