import { sql } from "kysely";
import { planReminders, REMINDER_TYPES } from "../../contract/reminders.js";
import { joinedEvent } from "../access/policy.js";

const lastSent = (type) => sql`(select max(n.created_at) from notices n
    where n.target_id = rsvps.event_id and n.user_id = rsvps.user_id
        and n.type = ${sql.lit(type)} and n.round is not null)`;

/** Answers with all that their plan depends on. */
export const selectAnswersToPlan = (db) =>
    db
        .selectFrom("rsvps")
        .innerJoin("events", "events.id", "rsvps.event_id")
        .select(["rsvps.event_id", "rsvps.user_id", "rsvps.expected_since"])
        .select(["events.status", "starts_at", "ends_at", "scheduled_at", "round", "title", "tz", "location"])
        .select(joinedEvent(sql.ref("rsvps.user_id")).as("has_access"))
        .select(REMINDER_TYPES.map((type) => lastSent(type).as(type)));

/** The plan for one of those rows, which holds its event's columns and each type's last sending. */
export const planOf = (row, now) =>
    row.has_access ? planReminders(row, { expectedSince: row.expected_since, sentAt: row }, now) : [];
