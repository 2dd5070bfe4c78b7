import { markEventsEnded } from "./ending.js";
import { sendDueReminders } from "./send.js";

/**
 * Sends what is due and marks events ended, a batch at a time. Runs on several servers may overlap, and
 * one that is aborted or killed leaves the rest to the next.
 */
export async function runReminderJob(store, signal) {
    for (const batch of [sendDueReminders, markEventsEnded]) {
        while (!signal?.aborted && (await store.write(batch)));
    }
}
