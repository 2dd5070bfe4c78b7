import { sql } from "kysely";
import { isGuest, isInterested, organizesEvent, wasRemovedFrom } from "./policy.js";

/* The numbers with which a form says, before saving, who gains or loses sight. */

const countWhere = (condition) => sql`cast(count(case when ${condition} then 1 end) as integer)`;

export function measureEventReach({ db }, eventId) {
    const member = sql.ref("group_members.user_id");
    const hasOwnWayIn = sql`(${organizesEvent(member)} or ${isGuest(member)} or ${isInterested(member)})`;
    return db
        .selectFrom("events")
        .innerJoin("group_members", "group_members.group_id", "events.group_id")
        .select(countWhere(sql`not ${hasOwnWayIn}`).as("other_members"))
        .where("events.id", "=", eventId)
        .where(sql`not ${wasRemovedFrom(sql.ref("events.id"), member)}`)
        .executeTakeFirstOrThrow();
}

export const measureGroupReach = ({ db, now }, groupId) =>
    db
        .selectFrom("events")
        .select([
            countWhere(sql`visibility = 'open'`).as("open_events"),
            countWhere(sql`visibility = 'private'`).as("private_events"),
        ])
        .where("group_id", "=", groupId)
        .where("ends_at", ">", now)
        .where("status", "=", "scheduled")
        .executeTakeFirstOrThrow();
