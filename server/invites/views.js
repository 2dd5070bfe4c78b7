import { sql } from "kysely";
import { Refusal } from "../../contract/errors.js";
import { FORMER_MEMBER } from "../../contract/words.js";
import { prepared } from "../db/prepared.js";
import { hasExpired, hasLapsed, isPending } from "./expiry.js";

/** Invites with their preview: the title, the start and the inviter. */
export const selectInviteViews = (db, now) =>
    db
        .selectFrom("invites")
        .leftJoin("events", "events.id", "invites.target_id")
        .leftJoin("groups", "groups.id", "invites.target_id")
        .leftJoin("users as inviter", "inviter.id", "invites.inviter_id")
        .selectAll("invites")
        .select(["events.starts_at", "events.tz", "inviter.display_name as inviter_name"])
        .select(sql`coalesce(events.title, groups.name)`.as("title"))
        .select(hasLapsed(now).as("has_lapsed"));

export const isPersonal = (invite) => invite.email !== null || invite.user_id !== null;

export const presentInvite = (row) => ({
    ...row,
    inviter_name: row.inviter_name ?? FORMER_MEMBER,
    is_personal: isPersonal(row),
});

export const requireInvite = ({ db, now }, code) =>
    selectInviteViews(db, now)
        .where("invites.code", "=", code)
        .executeTakeFirstOrThrow(() => new Refusal("not_found", "This invite link is not valid."));

export async function previewInvite(ctx, code) {
    const invite = await requireInvite(ctx, code);
    if (hasExpired(invite)) throw new Refusal("invite_expired");
    return presentInvite(invite);
}

const selectPending = prepared((db, { userId, now }) =>
    selectInviteViews(db, now)
        .where("invites.user_id", "=", userId)
        .where(isPending(now))
        .orderBy("invites.expires_at", "desc"),
);

export const listMyInvites = async ({ db, now }, userId) =>
    (await selectPending(db, { userId, now })).map(presentInvite);

export const findPendingInvite = ({ db, now }, targetId, userId) =>
    db
        .selectFrom("invites")
        .select("code")
        .where("target_id", "=", targetId)
        .where("user_id", "=", userId)
        .where(isPending(now))
        .executeTakeFirst();
