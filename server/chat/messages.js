import { sql } from "kysely";
import { v7 as newId } from "uuid";
import { messageReply } from "../../contract/chat.js";
import { Refusal } from "../../contract/errors.js";
import { prepared, slotsFor } from "../db/prepared.js";
import { notify } from "../notices/notify.js";
import { canSend, requireThread, selectReaders } from "./access.js";
import { presentMessage, selectMessageViews, selectVisibleMessages } from "./history.js";
import { lockThread } from "./threads.js";

const selectSent = prepared((db, { userId, clientId }) =>
    selectMessageViews(db).where("sender_id", "=", userId).where("client_id", "=", clientId),
);

async function findSent({ db }, userId, clientId) {
    const [row] = await selectSent(db, { userId, clientId });
    return row && messageReply.parse(presentMessage(row));
}

const insertMessage = prepared((db) =>
    db
        .insertInto("messages")
        .values(slotsFor(["id", "thread_id", "seq", "sender_id", "client_id", "body", "created_at"])),
);

const advanceThread = prepared((db, { thread_id, seq, created_at }) =>
    db.updateTable("threads").set({ last_seq: seq, last_message_at: created_at }).where("id", "=", thread_id),
);

/** Stores a message and returns it. Sent again with the same client id, it returns the stored one. */
export async function sendMessage(tx, { thread_id, client_id, body }, userId) {
    const thread = await requireThread(tx, thread_id, userId);
    const earlier = await findSent(tx, userId, client_id);
    if (earlier?.thread_id === thread_id) return earlier;
    if (earlier) throw Refusal.invalid({ client_id: "That client id belongs to another message." });
    if (!(await canSend(tx, thread, userId))) {
        throw new Refusal("forbidden", "You no longer share a group or an event with this person.");
    }

    const { last_seq, last_message_at } = await lockThread(tx, thread);
    // Times must not run backwards within a thread, whatever the clocks of its servers say.
    const created_at = last_message_at > tx.now ? last_message_at : tx.now;
    const row = { id: newId(), thread_id, seq: last_seq + 1, sender_id: userId, client_id, body, created_at };
    await insertMessage(tx.db, row);
    await advanceThread(tx.db, row);

    const message = await findSent(tx, userId, client_id);
    await tellReaders(tx, thread, message);
    return message;
}

const hasUnreadNotice = (threadId) => sql`exists (select 1 from notices
    where user_id = readers.user_id and target_id = ${threadId} and type = 'message' and not read)`;

const idsOf = (people) => people.map(({ user_id }) => user_id);

async function tellReaders(tx, thread, message) {
    const readers = await tx.db
        .selectFrom(selectReaders(tx.db, thread).as("readers"))
        .select(["readers.user_id", hasUnreadNotice(thread.id).as("told")])
        .execute();
    tx.announce("chat", { userIds: idsOf(readers), name: "message:new", payload: message });

    const untold = readers.filter(({ user_id, told }) => !told && user_id !== message.sender_id);
    // The notice leaves the text out, so that deleting a message leaves no copy.
    await notify(tx, idsOf(untold), {
        type: "message",
        target: { type: "thread", id: thread.id },
        actorId: message.sender_id,
        title: thread.title ?? "Direct message",
        body: thread.title ? `wrote in ${thread.title}.` : "sent you a message.",
    });
}

/** Erases the text. The row stays, so that the numbering has no gap and a resend is still recognized. */
export async function deleteMessage(tx, id, userId) {
    const notFound = () => new Refusal("not_found");
    const { thread_id } = await tx.db
        .selectFrom("messages")
        .select("thread_id")
        .where("id", "=", id)
        .executeTakeFirstOrThrow(notFound);
    // Someone who sees an open group from outside does not see its messages.
    const thread = await requireThread(tx, thread_id, userId).catch((error) => {
        throw error instanceof Refusal ? notFound() : error;
    });
    const { sender_id } = await selectVisibleMessages(tx.db, thread)
        .where("messages.id", "=", id)
        .executeTakeFirstOrThrow(notFound);
    if (sender_id !== userId && !thread.organizes) {
        throw new Refusal("forbidden", "You can only delete your own messages.");
    }

    await tx.db.updateTable("messages").set({ body: "", deleted: true }).where("id", "=", id).execute();
    const userIds = idsOf(await selectReaders(tx.db, thread).execute());
    tx.announce("chat", { userIds, name: "message:deleted", payload: { thread_id, id } });
}
