import { reminderKey } from "../../../contract/reminders";
import { scheduledKeys, showAt, unschedule } from "./system";

/** iOS refuses a time that has passed once it is rounded down to the second. */
const SOONEST_MILLISECONDS = 2000;

/** Not kept on disk: a force-stop on Android drops the alarms but not their list, so each start sets them anew. */
let setInThisRun = new Map();

/** Whether the system has shown the banner: its time has come, and it is no longer waiting. */
export const wasShown = (key, ledger, waiting) => ledger.get(key) <= Date.now() && !waiting.has(key);

/** Makes the system's scheduled notifications equal to the plan. */
export async function matchSchedule(plan, ledger) {
    const waiting = await scheduledKeys();
    const planned = new Map(plan.map((reminder) => [reminderKey(reminder), reminder]));

    for (const key of waiting) {
        if (planned.has(key)) continue;
        await unschedule(key);
        ledger.delete(key);
    }

    const setNow = new Map();
    for (const [key, reminder] of planned) {
        const time = Date.parse(reminder.at);
        if (wasShown(key, ledger, waiting) || time < Date.now() + SOONEST_MILLISECONDS) continue;
        setNow.set(key, JSON.stringify(reminder));
        if (waiting.has(key) && setInThisRun.get(key) === setNow.get(key)) continue;
        await showAt(key, reminder, time);
        ledger.set(key, time);
    }
    setInThisRun = setNow;
}
