import { randomUUID } from "node:crypto";

/** Emits as the socket's person, and gives the ack or rejects with its refusal. */
export async function ask(socket, name, payload) {
    const reply = await socket.timeout(20_000).emitWithAck(name, payload);
    if (reply.error) throw Object.assign(new Error(), reply.error);
    return reply;
}

/** Sends a message to a thread, a group or an event. */
export const say = (socket, { id }, body = "Hello", client_id = randomUUID()) =>
    ask(socket, "message:send", { thread_id: id, client_id, body });

export const readThread = (socket, { id }, details) =>
    ask(socket, "thread:read", { thread_id: id, ...details });

/** The texts that this person sees in a thread, oldest first. */
export const bodiesIn = async (person, { id }) =>
    (await person.get(`/threads/${id}/messages?limit=200`)).items.map(({ body }) => body).reverse();
