import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import { answer, answerInTurn, createEvent, createGroup } from "../testing/scenes.js";
import { serverForThisFile } from "../testing/suite.js";

const server = await serverForThisFile();

test("a socket is refused without a good token", async () => {
    for (const token of [undefined, "unknown", { nested: true }]) {
        await assert.rejects(
            server.clientWith(token).connect(),
            ({ data }) => data.error.code === "unauthorized",
        );
    }
});

test("signing out closes that session's socket", async () => {
    const person = await server.person();
    const closed = once(await person.connect(), "disconnect");
    await person.post("/auth/sign-out");
    assert.equal((await closed)[0], "io server disconnect");
});

test("the last counts of a burst reach the host, an answerer and someone who only looked", async () => {
    const [host, onlooker, ...people] = await server.people(22);
    const event = await createEvent(host, { capacity: 5, visibility: "open" });
    await onlooker.get(`/events/${event.id}`);
    const sockets = await Promise.all([host, onlooker, people[0]].map((person) => person.connect()));

    await answerInTurn(people, event);
    for (const socket of sockets) {
        assert.deepEqual(await socket.hears("rsvp:changed", ({ counts }) => counts.waitlist === 15), {
            event_id: event.id,
            counts: { going: 5, maybe: 0, not_going: 0, waitlist: 15 },
        });
    }
});

test("a promotion arrives as a notice", async () => {
    const [host, first, second] = await server.people(3);
    const event = await createEvent(host, { capacity: 1, visibility: "open" });
    await answerInTurn([first, second], event);
    const socket = await second.connect();

    await answer(first, event, "maybe");
    const notice = await socket.hears("notice:new");
    assert.deepEqual([notice.type, notice.target_id], ["promoted", event.id]);
});

test("someone removed from a private group hears no more of its events", async () => {
    const [owner, removed, member] = await server.people(3);
    const group = await createGroup(owner, [removed, member]);
    const event = await createEvent(owner, { group_id: group.id });
    await removed.get(`/events/${event.id}`);
    const [outside, inside] = await Promise.all([removed.connect(), owner.connect()]);

    await owner.delete(`/groups/${group.id}/members/${removed.id}`);
    await answer(member, event);
    await inside.hears("rsvp:changed");
    assert.deepEqual(outside.heard, [{ name: "refresh", payload: undefined }]);
});
