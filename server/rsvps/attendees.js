import { sql } from "kysely";
import { PERSON_COLUMNS, presentPerson } from "../accounts/people.js";
import { KEY, mapPage, pageThrough } from "../db/paging.js";
import { contains } from "../db/search.js";
import { waitlistPosition } from "./waitlist.js";

const IN_ORDER = { by: { "rsvps.status": KEY.text, "rsvps.seq": KEY.number } };

/** Payments and check-ins are for organizers only. */
export async function listAttendees({ db }, eventId, { status, q, ...page }, { organizes }) {
    const query = db
        .selectFrom("rsvps")
        .innerJoin("users", "users.id", "rsvps.user_id")
        .innerJoin("events", "events.id", "rsvps.event_id")
        .select([...PERSON_COLUMNS, "rsvps.status", "rsvps.seq", "rsvps.updated_at", "rsvps.promoted_at"])
        .select(waitlistPosition.as("position"))
        .$if(organizes, (rows) => rows.select(["paid", "paid_cents", "checked_in"]))
        .where("rsvps.event_id", "=", eventId)
        .$if(Boolean(status), (rows) => rows.where("rsvps.status", "=", status))
        .$if(Boolean(q), (rows) => rows.where(contains("users.search_text", q)));
    const attendees = mapPage(await pageThrough(query, IN_ORDER, page), presentPerson);
    return organizes ? { ...attendees, ...(await totalsOf(db, eventId)) } : attendees;
}

const totalsOf = (db, eventId) =>
    db
        .selectFrom("rsvps")
        .select(sql`coalesce(sum(paid_cents), 0)`.as("paid_total_cents"))
        .select(sql`count(*) filter (where checked_in)`.as("checked_in_total"))
        .where("event_id", "=", eventId)
        .executeTakeFirstOrThrow();
