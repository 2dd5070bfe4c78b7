import assert from "node:assert/strict";

export async function readAll(person, path) {
    const items = [];
    let next = null;
    do {
        const page = await person.get(`${path}?limit=200${next ? `&cursor=${next}` : ""}`);
        items.push(...page.items);
        next = page.next;
    } while (next);
    return items;
}

/** The counts match the list, nobody waits while a place is free, and the queue has no gaps. Gives the list. */
export async function assertFairQueue(host, { id }) {
    const { counts, capacity } = await host.get(`/events/${id}`);
    const attendees = await readAll(host, `/events/${id}/attendees`);
    const having = (status) => attendees.filter((attendee) => attendee.status === status);
    for (const [status, count] of Object.entries(counts)) assert.equal(having(status).length, count, status);
    assert.equal(counts.going, Math.min(capacity, counts.going + counts.waitlist));
    assert.deepEqual(
        having("waitlist").map(({ position }) => position),
        having("waitlist").map((_, index) => index + 1),
    );
    return attendees;
}
