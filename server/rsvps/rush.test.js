import assert from "node:assert/strict";
import { test } from "node:test";
import { answer, createEvent, noticesOf, placesOf } from "../testing/scenes.js";
import { serverForThisFile } from "../testing/suite.js";

const server = await serverForThisFile();
const waiting = (count) => Array.from({ length: count }, (_, index) => `waitlist ${index + 1}`);

test("150 answers at once fill 10 places, and those 10 leaving at once promote the first 10", async () => {
    const [host, ...people] = await server.people(151);
    const event = await createEvent(host, { capacity: 10, visibility: "open" });

    const replies = await Promise.all(people.map((person) => answer(person, event)));
    const inOrder = people
        .map((person, index) => ({ person, position: replies[index].my_rsvp.position ?? 0 }))
        .sort((a, b) => a.position - b.position)
        .map(({ person }) => person);
    assert.deepEqual(await placesOf(inOrder, event), [...Array(10).fill("going"), ...waiting(140)]);

    await Promise.all(inOrder.slice(0, 10).map((person) => answer(person, event, "not_going")));
    const rest = inOrder.slice(10);
    assert.deepEqual(await placesOf(rest, event), [...Array(10).fill("going"), ...waiting(130)]);
    const told = await Promise.all(rest.map(async (person) => (await noticesOf(person, "promoted")).length));
    assert.deepEqual(told, [...Array(10).fill(1), ...Array(130).fill(0)]);
    const { counts } = await host.get(`/events/${event.id}`);
    assert.deepEqual(counts, { going: 10, maybe: 0, not_going: 10, waitlist: 130 });
});
