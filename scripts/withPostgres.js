import { spawnSync } from "node:child_process";
import { startOwnPostgres } from "../system/support/postgres.js";
import { withCleanUp } from "../system/support/cleanUp.js";

// Runs a shell command with DATABASE_URL set to a PostgreSQL that is thrown away afterwards.
await withCleanUp(async (t) => {
    const env = { ...process.env, DATABASE_URL: (await startOwnPostgres(t)).url };
    process.exitCode = spawnSync(process.argv[2], { env, shell: true, stdio: "inherit" }).status ?? 1;
});
