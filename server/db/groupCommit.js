import { performance } from "node:perf_hooks";
import { setImmediate } from "node:timers/promises";

/** A batch takes on no more writes after this long, so that reads get their turn. */
const BATCH_MILLISECONDS = 20;

/**
 * Writes that wait together share one SQLite transaction, and so one sync to disk. Each has a savepoint,
 * so it fails alone, and none is answered before the commit. A write must wait on nothing but queries.
 */
export function createGroupCommit(connection) {
    const [begin, commit, rollback, savepoint, release, undo] = [
        "begin immediate",
        "commit",
        "rollback",
        "savepoint one_write",
        "release one_write",
        "rollback to one_write",
    ].map((sql) => connection.prepare(sql));
    const waiting = [];
    let batch;
    let draining;

    async function attempt({ work, resolve, reject }) {
        savepoint.run();
        try {
            const result = await work();
            release.run();
            return () => resolve(result);
        } catch (error) {
            // A full disk makes SQLite give up the whole transaction.
            if (!connection.inTransaction) throw error;
            undo.run();
            release.run();
            return () => reject(error);
        }
    }

    async function commitBatch() {
        const deadline = performance.now() + BATCH_MILLISECONDS;
        const taken = [];
        const outcomes = [];
        try {
            begin.run();
            do {
                taken.push(waiting.shift());
                outcomes.push(await attempt(taken.at(-1)));
            } while (waiting.length > 0 && performance.now() < deadline);
            commit.run();
            for (const settle of outcomes) settle();
        } catch (error) {
            if (connection.inTransaction) rollback.run();
            for (const { reject } of taken.length > 0 ? taken : waiting.splice(0)) reject(error);
        }
    }

    async function drain() {
        while (waiting.length > 0) {
            await setImmediate();
            batch = commitBatch();
            await batch;
        }
        draining = undefined;
    }

    return {
        add: (work) =>
            new Promise((resolve, reject) => {
                waiting.push({ work, resolve, reject });
                draining ??= drain();
            }),
        settled: () => batch,
        drained: () => draining,
    };
}
