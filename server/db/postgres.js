import { Kysely, PostgresDialect } from "kysely";
import pg from "pg";

const { INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;

/** A deadlock, or a row that another transaction made or deleted first. A second try sees the outcome. */
const LOST_RACE = new Set(["40P01", "23503", "23505"]);
const TRIES = 4;

export function openPostgres(url, log) {
    const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 5000, types: likeSqlite() });
    // Without these listeners a dropped connection would end the process.
    pool.on("error", () => {});
    pool.on("connect", (client) => client.on("error", (err) => log.warn({ err }, "PostgreSQL hung up")));

    const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
    const inTurn = createQueues();

    async function transact(work, triesLeft = TRIES) {
        try {
            return await db.transaction().execute(work);
        } catch (error) {
            if (!LOST_RACE.has(error.code) || triesLeft === 1) throw error;
            return transact(work, triesLeft - 1);
        }
    }

    return {
        dialect: "postgres",
        db,
        pool,
        transaction: (work, queue) => (queue ? inTurn(queue, () => transact(work)) : transact(work)),
        close: () => db.destroy(),
    };
}

function likeSqlite() {
    const types = new pg.TypeOverrides();
    const parseDate = pg.types.getTypeParser(TIMESTAMPTZ);
    types.setTypeParser(INT8, Number);
    types.setTypeParser(NUMERIC, Number);
    types.setTypeParser(TIMESTAMPTZ, (text) => parseDate(text).toISOString());
    return types;
}

/** Writes that want the same row lock wait here, where they do not each hold one of the pool's connections. */
function createQueues() {
    const lastInQueue = new Map();
    return (key, task) => {
        const result = (lastInQueue.get(key) ?? Promise.resolve()).then(task);
        const leave = () => lastInQueue.get(key) === turn && lastInQueue.delete(key);
        const turn = result.then(leave, leave);
        lastInQueue.set(key, turn);
        return result;
    };
}
