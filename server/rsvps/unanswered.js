import { sql } from "kysely";
import { Refusal } from "../../contract/errors.js";
import { isPastDeadline } from "../../contract/rsvps.js";
import { describeMoment, HOUR, shifted } from "../../contract/time.js";
import { barredFromEvent, seesEvent } from "../access/policy.js";
import { eventScope } from "../access/scopes.js";
import { presentPerson } from "../accounts/people.js";
import { KEY, mapPage, pageThrough } from "../db/paging.js";
import { contains } from "../db/search.js";
import { requireScheduled } from "../events/lock.js";
import { isPending } from "../invites/expiry.js";
import { notify } from "../notices/notify.js";
import { refreshOrganizersAnd } from "./tellOrganizers.js";

const NUDGE_INTERVAL = 12 * HOUR;
const BY_NAME = { by: { "unanswered.name_order": KEY.text, "unanswered.key": KEY.text } };
const asked = sql.ref("asked.user_id");

const isPendingInvite = (eventId, now) => sql`invites.target_id = ${eventId} and ${isPending(now)}`;

/** Guests, members who see the event and the holders of `invites`, unless they have answered. */
const selectAsked = (eventId, organizerId, invites) => sql`
    select asked.user_id, asked.is_invited, ${seesEvent(asked)} as sees_event
    from (select user_id, max(is_invited) as is_invited from (
        select user_id, 0 as is_invited from event_guests where event_id = ${eventId}
        union all select user_id, 0 from group_members
            where group_id = (select group_id from events where id = ${eventId})
        union all select user_id, 1 from invites where ${invites} and user_id is not null
    ) ties group by user_id) asked, events
    where events.id = ${eventId} and asked.user_id <> ${organizerId}
        and not exists (select 1 from rsvps where event_id = events.id and user_id = asked.user_id)
        and (asked.is_invited = 1 or (${seesEvent(asked)} and not ${barredFromEvent(asked)}))`;

/**
 * An emailed invite is listed by its address alone, whether or not an account has it. Otherwise inviting
 * an address would be a way to learn whose it is.
 */
function selectUnanswered({ db, now }, eventId, organizerId) {
    const pending = isPendingInvite(eventId, now);
    const rows = sql`(
        select users.id as key, users.search_text as name_order, users.id as user_id, users.display_name,
            users.avatar_id, people.is_invited, people.sees_event
        from (${selectAsked(eventId, organizerId, sql`${pending} and invites.email is null`)}) people
        join users on users.id = people.user_id
        union all select email, email, null, email, null, 1, false
        from invites where ${pending} and email is not null group by email)`;
    return db.selectFrom(rows.as("unanswered"));
}

/** Everyone but this organizer who was asked and has not answered. */
export async function listUnanswered(ctx, eventId, organizerId, { q, ...page }) {
    const everyone = selectUnanswered(ctx, eventId, organizerId);
    const matches = everyone.selectAll().$if(Boolean(q), (rows) => rows.where(contains("name_order", q)));
    const { total, ...event } = await ctx.db
        .selectFrom("events")
        .select(["nudged_at", everyone.select(sql`count(*)`.as("total")).as("total")])
        .where("id", "=", eventId)
        .executeTakeFirstOrThrow();
    const people = mapPage(await pageThrough(matches, BY_NAME, page), (row) => ({
        ...presentPerson(row),
        is_invited: Boolean(row.is_invited),
        sees_event: Boolean(row.sees_event),
    }));
    return { ...people, total, next_nudge_at: nextNudgeAt(event, ctx.now) };
}

function nextNudgeAt({ nudged_at }, now) {
    const next = nudged_at && shifted(nudged_at, NUDGE_INTERVAL);
    return next > now ? next : null;
}

/** Asks again, with no more than an invite's preview shows. Takes the locked event. */
export async function nudge(tx, event, organizerId) {
    requireScheduled(event, tx.now);
    if (isPastDeadline(event, tx.now)) {
        throw new Refusal("rsvp_closed", "Answers have closed. Move the deadline before you nudge.");
    }
    const next = nextNudgeAt(event, tx.now);
    if (next) {
        throw new Refusal(
            "rate_limited",
            `They have been nudged. You can do it again ${describeMoment(next, event.tz)}.`,
        );
    }

    const { rows } = await selectAsked(event.id, organizerId, isPendingInvite(event.id, tx.now)).execute(
        tx.db,
    );
    await tx.db.updateTable("events").set({ nudged_at: tx.now }).where("id", "=", event.id).execute();
    await notify(
        tx,
        rows.map(({ user_id }) => user_id),
        {
            type: "nudge",
            target: eventScope(event.id),
            title: event.title,
            body: `Are you coming to ${event.title}, ${describeMoment(event.starts_at, event.tz)}? You have not answered yet.`,
        },
    );
    await refreshOrganizersAnd(tx, event, organizerId);
}
