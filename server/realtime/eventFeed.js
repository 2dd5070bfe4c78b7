import { sql } from "kysely";
import { seesEvent } from "../access/policy.js";
import { inBatches } from "../db/batches.js";
import { COUNT_COLUMNS, countsOf } from "../rsvps/counts.js";
import { merged } from "./merged.js";
import { emitHere, isConnectedHere } from "./rooms.js";
import { createWatchers } from "./watchers.js";

/**
 * Sends an event's news to its organizers, its answerers and `app.eventWatchers`, if they still see it.
 * Servers tell each other only that counts changed. Each reads them for its own sockets, so an older count
 * from one server can never overtake a newer one from another.
 */
export function attachEventFeed(app, peers) {
    const { store, io, closing } = app;
    const watchers = createWatchers();

    async function findAudience(eventId) {
        if (io.sockets.sockets.size === 0) return [];
        const people = new Set([...(await listInvolved(store.read(), eventId)), ...watchers.of(eventId)]);
        const connected = [...people].filter((userId) => isConnectedHere(io, userId));
        return whoSees(store.read(), eventId, connected);
    }

    async function sendCounts(eventId) {
        const counts = await readCounts(store.read(), eventId);
        emitHere(io, await findAudience(eventId), "rsvp:changed", { event_id: eventId, counts });
    }

    async function sendChange(eventId) {
        emitHere(io, await findAudience(eventId), "event:changed", { event_id: eventId });
    }

    const sending = merged(sendCounts, closing);
    const telling = merged((eventId) => peers.tell("countsChanged", eventId), closing);
    store.committed.on("countsChanged", sending.ask).on("countsChanged", telling.ask);
    peers.onTold("countsChanged", sending.ask);

    store.committed.on("eventChanged", sendChange).on("eventChanged", (id) => peers.tell("eventChanged", id));
    peers.onTold("eventChanged", sendChange);

    app.decorate("eventWatchers", {
        add: (eventId, userId) =>
            watchers.add(eventId, userId) && peers.tell("watching", { eventId, userId }),
    });
    peers.onTold("watching", async ({ eventId, userId }) => {
        watchers.add(eventId, userId);
        // A change may have come between their fetch and this word of it.
        if (sending.isBusy(eventId)) await sending.ask(eventId);
    });
}

const readCounts = async ({ db }, eventId) =>
    countsOf(
        await db.selectFrom("events").select(COUNT_COLUMNS).where("id", "=", eventId).executeTakeFirst(),
    );

async function listInvolved({ db }, eventId) {
    const { rows } = await sql`
        select host_id as id from events where id = ${eventId} and host_id is not null
        union all select user_id from rsvps where event_id = ${eventId}
        union all select user_id from group_members
            where group_id = (select group_id from events where id = ${eventId}) and role <> 'member'`.execute(
        db,
    );
    return rows.map(({ id }) => id);
}

async function whoSees({ db }, eventId, userIds) {
    const seeing = [];
    for (const batch of inBatches(userIds)) {
        const { rows } = await sql`select users.id from users, events
            where users.id in (${sql.join(batch)}) and events.id = ${eventId}
            and ${seesEvent(sql.ref("users.id"))}`.execute(db);
        seeing.push(...rows.map(({ id }) => id));
    }
    return seeing;
}
