import { sql } from "kysely";
import { PERSON_COLUMNS, presentPerson } from "../accounts/people.js";
import { KEY, mapPage, pageThrough } from "../db/paging.js";
import { contains } from "../db/search.js";
import { waitlistPosition } from "./waitlist.js";

const IN_ORDER = { by: { "rsvps.status": KEY.text, "rsvps.seq": KEY.number } };

const selectAttendees = (db, eventId) =>
    db
        .selectFrom("rsvps")
        .innerJoin("users", "users.id", "rsvps.user_id")
        .innerJoin("events", "events.id", "rsvps.event_id")
        .select([...PERSON_COLUMNS, "rsvps.status", "rsvps.seq", "rsvps.updated_at", "rsvps.promoted_at"])
        .select(waitlistPosition.as("position"))
        .where("rsvps.event_id", "=", eventId);

const FOR_ORGANIZERS = ["paid", "paid_cents", "checked_in"];

export async function listAttendees({ db }, eventId, { status, q, ...page }, { organizes }) {
    const query = selectAttendees(db, eventId)
        .$if(organizes, (rows) => rows.select(FOR_ORGANIZERS))
        .$if(Boolean(status), (rows) => rows.where("rsvps.status", "=", status))
        .$if(Boolean(q), (rows) => rows.where(contains("users.search_text", q)));
    const attendees = mapPage(await pageThrough(query, IN_ORDER, page), presentPerson);
    return organizes ? { ...attendees, ...(await totalsOf(db, eventId)) } : attendees;
}

/** One row of the organizers' list. */
export const viewAttendee = async ({ db }, eventId, userId) =>
    presentPerson(
        await selectAttendees(db, eventId)
            .select(FOR_ORGANIZERS)
            .where("rsvps.user_id", "=", userId)
            .executeTakeFirstOrThrow(),
    );

export const totalsOf = (db, eventId) =>
    db
        .selectFrom("rsvps")
        .select(sql`coalesce(sum(paid_cents), 0)`.as("paid_total_cents"))
        .select(sql`count(*) filter (where checked_in)`.as("checked_in_total"))
        .select(sql`count(*) filter (where paid and status = 'not_going')`.as("paid_not_going_total"))
        .where("event_id", "=", eventId)
        .executeTakeFirstOrThrow();
