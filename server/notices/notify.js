import { sql } from "kysely";
import { v7 as newId } from "uuid";
import { inBatches } from "../db/batches.js";
import { isMuted } from "./views.js";

/** A closed app hears nothing from the server, so these go by mail too. An invite has a mail of its own. */
const MAILED_TYPES = ["promoted", "change", "nudge", "reminder_24h", "reminder_1h"];

/** Gives each user the same notice. With an `actorId`, the body is read as following that person's name. */
export const notify = (tx, userIds, notice) =>
    createNotices(
        tx,
        userIds.map((userId) => ({ ...notice, userId })),
    );

/** Stores notices and queues their mail. A reminder that is already there for its round is passed over. */
export async function createNotices(tx, notices) {
    for (const batch of inBatches(notices)) {
        const created = await tx.db
            .insertInto("notices")
            .values(batch.map((notice) => toRow(notice, tx.now)))
            .onConflict((conflict) => conflict.doNothing())
            .returning(["id", "user_id", "type"])
            .execute();
        if (created.length === 0) continue;
        await queueMailFor(
            tx,
            created.filter(({ type }) => MAILED_TYPES.includes(type)),
        );
        tx.announce("noticesCreated", created);
    }
}

const toRow = ({ userId, type, target, title, body, actorId = null, round = null }, now) => ({
    id: newId(),
    user_id: userId,
    type,
    target_type: target.type,
    target_id: target.id,
    title,
    actor_id: actorId,
    body,
    round,
    created_at: now,
});

async function queueMailFor(tx, notices) {
    if (notices.length === 0) return;
    await sql`
        insert into mails (id, address, kind, cause, due_at, created_at)
        select notices.id, users.email, 'notice', notices.id, notices.created_at, notices.created_at
        from notices join users on users.id = notices.user_id
        where notices.id in (${sql.join(notices.map(({ id }) => id))})
            and users.email_confirmed and not ${isMuted(sql.ref("users.id"), sql.ref("notices.type"))}
    `.execute(tx.db);
    tx.announce("mailQueued");
}
