import { sql } from "kysely";
import { isMemberOf, organizesEvent } from "../access/policy.js";

/** Expires the unaccepted invites to `targetIds`, a list or a query: all of them, or only one person's. */
export async function expireInvites(tx, { targetIds, userId }) {
    const expired = await tx.db
        .updateTable("invites")
        .set({ status: "expired" })
        .where("target_id", "in", targetIds)
        .where("status", "in", ["pending", "declined"])
        .$if(Boolean(userId), (invites) =>
            invites.where(
                sql`(user_id = ${userId} or email = (select email from users where id = ${userId}))`,
            ),
        )
        .returning("user_id")
        .execute();
    tx.announce("refresh", expired.map(({ user_id }) => user_id).filter(Boolean));
}

const inviter = sql.ref("invites.inviter_id");

/** An invite speaks for its inviter, so someone who was removed or demoted leaves no way in behind. */
const isStillOffered = (now) => sql`(
    exists (select 1 from group_members inviting where inviting.group_id = invites.target_id
        and inviting.user_id = ${inviter} and inviting.role <> 'member')
    or exists (select 1 from events where events.id = invites.target_id
        and events.status = 'scheduled' and events.ends_at > ${now} and ${organizesEvent(inviter)}))`;

/** For a row of `invites`: it waits for an answer. The stored status alone does not say so. */
export const isPending = (now) =>
    sql`(invites.status = 'pending' and invites.expires_at > ${now} and ${isStillOffered(now)})`;

/**
 * For a row of `invites`: its status as of now. The table also knows "withdrawn", which no list shows.
 * A declined invite can be accepted until it expires. Access outlives the code, so an accepted one never does.
 */
export const currentStatus = (now) => sql`case
    when invites.status = 'accepted' then 'accepted'
    when invites.status in ('pending', 'declined') and invites.expires_at > ${now} and ${isStillOffered(now)}
        then invites.status
    else 'expired' end`;

/** For a row of `invites`: the invitee joined the group or answered the event by another way. */
export const isAnsweredOtherwise = sql`(
    ${isMemberOf(sql.ref("invites.target_id"), sql.ref("invites.user_id"))}
    or exists (select 1 from rsvps where event_id = invites.target_id and rsvps.user_id = invites.user_id))`;
