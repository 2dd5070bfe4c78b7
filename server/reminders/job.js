import { Cron } from "croner";
import { MINUTES_BETWEEN_RUNS } from "../../contract/reminders.js";
import { currentTime } from "../../contract/time.js";
import { markEventsEnded } from "./ending.js";
import { sendDueReminders } from "./send.js";

/** Sends what is due and marks events ended, a batch at a time. Runs may overlap, here or on other servers. */
export function createReminderJob(store, log) {
    const runs = new Set();
    let isClosing = false;

    async function work() {
        for (const batch of [sendDueReminders, markEventsEnded]) {
            while (!isClosing && (await store.write(batch)));
        }
        job.lastRanAt = currentTime();
    }

    const runAndLog = () => job.run().catch((err) => log.error({ err }, "The reminder job failed"));

    const job = {
        /** When a run on this server last finished. */
        lastRanAt: null,

        schedule: new Cron(`*/${MINUTES_BETWEEN_RUNS} * * * *`, { timezone: "UTC", unref: true }),

        run() {
            const run = work().finally(() => runs.delete(run));
            runs.add(run);
            return run;
        },

        start() {
            job.schedule.schedule(runAndLog);
            runAndLog();
        },

        /** Waits only for the batch in hand. The next start picks up the rest. */
        async close() {
            isClosing = true;
            job.schedule.stop();
            await Promise.allSettled(runs);
        },
    };
    return job;
}
