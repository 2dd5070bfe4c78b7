import { Refusal } from "../../contract/errors.js";
import { addGuest } from "../access/guests.js";
import { liftRemoval, wasRemoved } from "../access/removals.js";
import { findStanding } from "../access/scopes.js";
import { confirmAddress, findUser } from "../accounts/users.js";
import { prepared } from "../db/prepared.js";
import { lockEvent } from "../events/lock.js";
import { lockGroup } from "../groups/lock.js";
import { addMember } from "../groups/membership.js";
import { hasExpired } from "./expiry.js";
import { isPersonal, requireInvite } from "./views.js";

/** The invite and its target's row, read under the target's lock so that a removal cannot slip between. */
export async function lockInvite(tx, code) {
    const { target_type: type, target_id: id } = await requireInvite(tx, code);
    const row = await (type === "group" ? lockGroup : lockEvent)(tx, id);
    return { invite: await requireInvite(tx, code), target: { type, id }, row };
}

export function requireAddressee(invite, user) {
    const isTheirs = invite.email ? invite.email === user.email : invite.user_id === user.id;
    if (isPersonal(invite) && !isTheirs) throw new Refusal("invite_other_address");
}

export async function acceptInvite(tx, code, userId) {
    const { invite, target, row } = await lockInvite(tx, code);
    const user = await findUser(tx, userId);
    const standing = await findStanding(tx, target, userId);

    if (invite.status === "accepted" || hasExpired(invite)) {
        if (standing?.joined) return invite;
        if (invite.status === "accepted") requireAddressee(invite, user);
        throw new Refusal("invite_expired");
    }
    requireAddressee(invite, user);

    if (invite.email) {
        await confirmAddress(tx, user);
        await liftRemoval(tx, target.id, userId);
    } else if (!standing?.joined && (await isKeptOut(tx, row, userId))) {
        throw new Refusal("removed");
    }

    if (target.type === "group") await addMember(tx, row, userId);
    else await addGuest(tx, target.id, userId);
    await markAccepted(tx.db, { targetId: target.id, userId });
    if (isPersonal(invite)) {
        await tx.db.updateTable("invites").set({ status: "accepted" }).where("id", "=", invite.id).execute();
    }
    tx.announce("refresh", [userId]);
    return invite;
}

const isKeptOut = async (tx, { id, group_id }, userId) =>
    (await wasRemoved(tx, id, userId)) || (Boolean(group_id) && (await wasRemoved(tx, group_id, userId)));

const markAccepted = prepared((db, { targetId, userId }) =>
    db
        .updateTable("invites")
        .set({ status: "accepted" })
        .where("target_id", "=", targetId)
        .where("user_id", "=", userId)
        .where("status", "=", "pending")
        .returning("expires_at"),
);

/** Someone who can already see an event accepts their invite to it by answering. */
export async function acceptByAnswering(tx, eventId, userId) {
    const accepted = await markAccepted(tx.db, { targetId: eventId, userId });
    if (accepted.length > 0) await addGuest(tx, eventId, userId);
}
