import { EXPECTED } from "../../contract/rsvps.js";
import { DAY, shifted } from "../../contract/time.js";

/** When the reminder job first looks at someone who is expected. From there it keeps its own place. */
export const firstReminderCheck = (event) => shifted(event.starts_at, -DAY);

/** Brings the times that answers and guests hold of an event into line with its new start and end. */
export async function followEventTimes({ db }, event) {
    for (const table of ["rsvps", "event_guests"]) {
        await db
            .updateTable(table)
            .set({ event_ends_at: event.ends_at })
            .where("event_id", "=", event.id)
            .execute();
    }
    await db
        .updateTable("rsvps")
        .set({ remind_at: firstReminderCheck(event) })
        .where("event_id", "=", event.id)
        .where("status", "in", EXPECTED)
        .execute();
}
