import { setTimeout as pause } from "node:timers/promises";
import { sql } from "kysely";
import { LRUCache } from "lru-cache";
import { HOUR } from "../../contract/time.js";
import { seesEvent } from "../access/policy.js";
import { inBatches } from "../db/batches.js";
import { COUNT_COLUMNS, countsOf } from "../rsvps/counts.js";
import { emitToUsers } from "./rooms.js";

/** A burst of changes to one event is sent at most this often, and its last state always. */
const QUIET_MILLISECONDS = 250;

/** Sends an event's news to its organizers, its answerers and `app.eventWatchers`, if they still see it. */
export function attachEventFeed(app) {
    const { store, io } = app;
    const watchers = createWatchers();
    const closing = new AbortController();
    app.decorate("eventWatchers", watchers);
    app.addHook("preClose", async () => closing.abort());

    async function send(eventId, name, payload) {
        const audience = await findAudience(store.read(), eventId, watchers.of(eventId));
        emitToUsers(io, audience, name, { event_id: eventId, ...payload });
    }

    async function sendCounts(eventId) {
        const { db } = store.read();
        const event = await db
            .selectFrom("events")
            .select(COUNT_COLUMNS)
            .where("id", "=", eventId)
            .executeTakeFirst();
        await send(eventId, "rsvp:changed", { counts: countsOf(event) });
    }

    store.committed.on("countsChanged", merged(sendCounts, closing.signal));
    store.committed.on("eventChanged", (eventId) => send(eventId, "event:changed"));
}

/** Runs `task(key)` at once, and once more after a pause if it was asked for again meanwhile. */
function merged(task, signal) {
    const askedAgain = new Map();
    return async (key) => {
        const isRunning = askedAgain.has(key);
        askedAgain.set(key, true);
        if (isRunning) return;
        try {
            while (askedAgain.get(key) && !signal.aborted) {
                askedAgain.set(key, false);
                await task(key);
                await pause(QUIET_MILLISECONDS, undefined, { ref: false });
            }
        } finally {
            askedAgain.delete(key);
        }
    };
}

/** Who has lately fetched each event from this server. */
function createWatchers() {
    const byEvent = new LRUCache({ max: 20_000, memoMethod: () => new Map() });
    return {
        add: (eventId, userId) => byEvent.memo(eventId).set(userId, Date.now()),
        of(eventId) {
            const fetchedAt = byEvent.get(eventId) ?? new Map();
            const since = Date.now() - HOUR;
            for (const [userId, time] of fetchedAt) if (time < since) fetchedAt.delete(userId);
            return [...fetchedAt.keys()];
        },
    };
}

async function findAudience({ db }, eventId, watcherIds) {
    const whoSees = (people) =>
        sql`select people.id from (${people}) people, events
            where events.id = ${eventId} and ${seesEvent(sql.ref("people.id"))}`.execute(db);

    const involved = await whoSees(sql`
        select host_id as id from events where id = ${eventId} and host_id is not null
        union all select user_id from rsvps where event_id = ${eventId}
        union all select user_id from group_members
            where group_id = (select group_id from events where id = ${eventId}) and role <> 'member'`);
    const audience = new Set(involved.rows.map(({ id }) => id));

    for (const batch of inBatches(watcherIds.filter((id) => !audience.has(id)))) {
        const watching = await whoSees(sql`select id from users where id in (${sql.join(batch)})`);
        for (const { id } of watching.rows) audience.add(id);
    }
    return [...audience];
}
