import { useEffect } from "react";
import { inboxThreadReply, messageReply, threadReply } from "../../contract/chat";
import { pageOf } from "../../contract/fields";
import { api } from "../utils/api";
import { cache, catchUp, refresh, remember } from "../utils/cache";
import { startDelivery } from "../utils/delivery";
import { usePagedList, useResource } from "./resource";
import { useSocketEvent } from "./socket";

const inboxPage = pageOf(inboxThreadReply);
const messagesPage = pageOf(messageReply);

const INBOX = "/threads";
const threadPath = (id) => `/threads/${id}`;
const messagesPath = (id) => `/threads/${id}/messages`;

export const useInbox = () => usePagedList(INBOX, inboxPage);

/** A null id reads nothing. */
export const useThread = (id) => useResource(id && threadPath(id), threadReply);

export const fetchThread = (id) => api.get(threadPath(id), threadReply);

/** Newest first. */
export const useMessages = (threadId) => usePagedList(messagesPath(threadId), messagesPage);

export async function startDirectThread(userId) {
    const thread = await api.post("/threads/direct", { user_id: userId }, threadReply);
    remember(threadPath(thread.id), thread);
    catchUp(INBOX);
    return thread;
}

export async function deleteMessage(message) {
    await api.delete(`/messages/${message.id}`);
    showDeleted(message);
}

function showDeleted({ thread_id, id }) {
    const path = messagesPath(thread_id);
    const held = cache.get(path)?.data;
    if (!held) return catchUp(path);
    const items = held.items.map((item) => (item.id === id ? { ...item, body: "", deleted: true } : item));
    return remember(path, { ...held, items });
}

/** A message is added only if it is the very next one. Otherwise some were missed, and the list is read again. */
function showMessage(message) {
    const path = messagesPath(message.thread_id);
    const held = cache.get(path)?.data;
    const newest = held?.items[0]?.seq ?? 0;
    if (!held || message.seq > newest + 1) return catchUp(path);
    if (message.seq > newest) remember(path, { ...held, items: [message, ...held.items] });
}

/** The counts always come from the server, so that every badge on every device agrees. */
function recountUnread({ thread_id }) {
    for (const path of [threadPath(thread_id), INBOX, "/home"]) catchUp(path);
}

/** Keeps chats and their badges current, and sends the outbox. */
export function useLiveChat() {
    useEffect(() => startDelivery(showMessage), []);
    useSocketEvent("message:new", (message) => {
        showMessage(message);
        recountUnread(message);
    });
    useSocketEvent("message:deleted", (message) => {
        showDeleted(message);
        recountUnread(message);
    });
    useSocketEvent("thread:read", (thread) => {
        recountUnread(thread);
        refresh("/notices");
    });
}
