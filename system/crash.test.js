import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { test } from "node:test";
import { answer, createEvent, createGroup } from "../server/testing/scenes.js";
import { assertFairQueue, readAll } from "./support/checks.js";
import { NEW_SITE, startTurnout } from "./support/turnout.js";

const KILLS = 20;

/** Everyone answers each event in turn and chats, until the server is killed at the `killAt`th reply. */
async function rushUntilKilled(server, { people, events, group, killAt }) {
    const acknowledged = { answers: [], messages: [] };
    function record(kind, item) {
        acknowledged[kind].push(item);
        if (acknowledged.answers.length + acknowledged.messages.length === killAt) server.stop("SIGKILL");
    }

    const sockets = await Promise.all(people.map((person) => person.connect()));
    const cutOff = Promise.all(sockets.map((socket) => once(socket, "disconnect")));
    const answering = people.map(async (person) => {
        for (const event of events) {
            const { my_rsvp } = await answer(person, event);
            record("answers", { event, userId: person.id, ...my_rsvp });
        }
    });
    for (const socket of sockets) {
        const sendNext = () =>
            socket.emit(
                "message:send",
                { thread_id: group.id, client_id: randomUUID(), body: "Hello" },
                (message) => {
                    record("messages", message.id);
                    sendNext();
                },
            );
        sendNext();
    }
    await Promise.allSettled([...answering, cutOff]);
    await server.stop("SIGKILL");
    return acknowledged;
}

test(`killed ${KILLS} times in a rush, the server loses no answer or message that it acknowledged`, async (t) => {
    const site = await NEW_SITE.SQLite(t);
    let server = await startTurnout(t, site);
    const [host, ...members] = await server.people(16);
    const group = await createGroup(host, members);
    const checked = { answers: 0, messages: 0 };

    for (let kill = 0; kill < KILLS; kill++) {
        const newEvent = () => createEvent(server.as(host), { group_id: group.id, capacity: 4 });
        const events = await Promise.all(Array.from({ length: 8 }, newEvent));
        const people = members.map(server.as);
        const { answers, messages } = await rushUntilKilled(server, {
            people,
            events,
            group,
            killAt: 20 + 5 * kill,
        });

        server = await startTurnout(t, site);
        for (const event of events) {
            const attendees = await assertFairQueue(server.as(host), event);
            for (const { userId, status, position } of answers.filter((each) => each.event === event)) {
                const stored = attendees.find(({ user_id }) => user_id === userId);
                assert.deepEqual([stored?.status, stored?.position], [status, position]);
            }
        }
        const stored = new Set(
            (await readAll(server.as(host), `/threads/${group.id}/messages`)).map(({ id }) => id),
        );
        assert.deepEqual(
            messages.filter((id) => !stored.has(id)),
            [],
        );
        checked.answers += answers.length;
        checked.messages += messages.length;
    }
    assert.ok(checked.answers > 0 && checked.messages > 0);
    t.diagnostic(`${checked.answers} answers and ${checked.messages} messages were acknowledged`);
});
