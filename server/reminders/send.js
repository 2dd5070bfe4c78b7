import { sql } from "kysely";
import { reminderText } from "../../contract/reminders.js";
import { eventScope } from "../access/scopes.js";
import { createNotices } from "../notices/notify.js";
import { planOf, selectAnswersToPlan } from "./answers.js";

/** Small enough that requests wait only a few milliseconds behind one batch. */
const BATCH = 200;

const firstDue = (query, now) =>
    query.where("rsvps.remind_at", "<=", now).orderBy("rsvps.remind_at").limit(BATCH);

/**
 * Sends one batch of due reminders, and moves each answer's `remind_at` on to its next. Both happen in
 * the one transaction, so a run may stop anywhere. Returns whether there was anything to look at.
 */
export async function sendDueReminders(tx) {
    const locked = await lockEventsWithDueAnswers(tx);
    if (locked.size === 0) return false;

    // Read after the lock, so that an edit, an answer or another run that held it is taken into account.
    const answers = await firstDue(selectAnswersToPlan(tx.db), tx.now).execute();
    const texts = new Map();
    const notices = [];
    const answersByNextTime = new Map();

    for (const answer of answers.filter(({ event_id }) => locked.has(event_id))) {
        const plan = planOf(answer, tx.now);
        const due = plan.find(({ at }) => at <= tx.now);
        if (due) {
            const { user_id: userId, event_id: id, title, round } = answer;
            const body = entryOf(texts, id, () => reminderText(answer));
            notices.push({ userId, type: due.type, target: eventScope(id), title, body, round });
        }
        const next = plan.find(({ at }) => at > tx.now);
        entryOf(answersByNextTime, next?.at ?? null, () => []).push(answer);
    }

    await createNotices(tx, notices);
    for (const [time, group] of answersByNextTime) await lookAgainAt(tx, time, group);
    return true;
}

/** Takes the same row locks as an edit or an answer does, by an update that changes nothing. */
async function lockEventsWithDueAnswers({ db, now }) {
    const events = await db
        .updateTable("events")
        .set({ round: sql`round` })
        .where("id", "in", firstDue(db.selectFrom("rsvps").select("event_id"), now))
        .returning("id")
        .execute();
    return new Set(events.map(({ id }) => id));
}

function lookAgainAt({ db }, time, answers) {
    const keys = sql.join(answers.map(({ event_id, user_id }) => sql`(${event_id}, ${user_id})`));
    return sql`
        update rsvps set remind_at = ${time} from (values ${keys}) as due
        where event_id = due.column1 and user_id = due.column2`.execute(db);
}

function entryOf(map, key, create) {
    if (!map.has(key)) map.set(key, create());
    return map.get(key);
}
