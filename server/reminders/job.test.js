import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import { DAY, HOUR, shifted } from "../../contract/time.js";
import { editEvent } from "../events/edit.js";
import { lockEvent } from "../events/lock.js";
import { answer, createEvent, inHours, noticesOf, stopClock } from "../testing/scenes.js";
import { serverForThisFile } from "../testing/suite.js";
import { createReminderJob } from "./job.js";
import { sendDueReminders } from "./send.js";

const server = await serverForThisFile();
const { store, log, reminderJob } = server.app;
reminderJob.schedule.stop();

/** An event whose first reminder has just come due for that many people. */
async function dueFor(t, count) {
    stopClock(t);
    const people = await server.people(count);
    const event = await createEvent(people[0], { visibility: "open", starts_at: inHours(25) });
    await Promise.all(people.map((person) => answer(person, event)));
    t.mock.timers.tick(HOUR);
    return { event, people };
}

const remindedAbout = (event) =>
    server.db
        .selectFrom("notices")
        .select("user_id")
        .where("target_id", "=", event.id)
        .where("type", "=", "reminder_24h")
        .execute()
        .then((rows) => rows.map(({ user_id }) => user_id).sort());

const idsOf = (people) => people.map(({ id }) => id).sort();

test("a run that dies half-way, overlapping runs and a restart send each reminder once", async (t) => {
    const { event, people } = await dueFor(t, 250);
    await store.write(sendDueReminders);
    const dying = store.write(async (tx) => {
        await sendDueReminders(tx);
        throw new Error("Killed");
    });
    await assert.rejects(dying, /Killed/);
    assert.equal((await remindedAbout(event)).length, 200);

    const otherServer = createReminderJob(store, log);
    await Promise.all([reminderJob.run(), reminderJob.run(), otherServer.run()]);
    await createReminderJob(store, log).run();
    assert.deepEqual(await remindedAbout(event), idsOf(people));
});

test("it runs at start-up, and then on every fifth minute of the clock", async (t) => {
    const { event, people } = await dueFor(t, 1);
    const job = createReminderJob(store, log);
    t.after(job.close);
    job.start();
    await once(store.committed, "noticesCreated");
    assert.deepEqual(await remindedAbout(event), idsOf(people));

    assert.ok(job.schedule.isRunning());
    assert.deepEqual(
        job.schedule.nextRuns(2, new Date("2030-10-27T00:52:30Z")).map((run) => run.toISOString()),
        ["2030-10-27T00:55:00.000Z", "2030-10-27T01:00:00.000Z"],
    );
});

test("a run that meets an edit in progress sends nothing for the old start", async (t) => {
    const { event, people } = await dueFor(t, 1);
    const starts_at = shifted(event.starts_at, 7 * DAY);
    let run;
    await store.write(async (tx) => {
        const locked = await lockEvent(tx, event.id);
        await editEvent(tx, locked, { starts_at, ends_at: shifted(starts_at, HOUR) }, people[0].id);
        run = reminderJob.run();
        // Holds the edit open for long enough that on PostgreSQL the run comes upon it.
        for (let query = 0; query < 100; query++) await lockEvent(tx, event.id);
    });
    await run;
    assert.deepEqual(await remindedAbout(event), []);

    t.mock.timers.tick(7 * DAY);
    await reminderJob.run();
    assert.equal((await noticesOf(people[0], "reminder_24h")).length, 1);
});
