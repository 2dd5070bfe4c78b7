import { sql } from "kysely";
import { dropAnswers } from "../rsvps/answers.js";
import { unassignOutsiders } from "../tasks/unassign.js";
import { barredFromEvent, seesEvent } from "./policy.js";
import { eventScope } from "./scopes.js";

/**
 * Call with the locked event after anything that can take access to it away. Whoever has lost it loses
 * their answer and their tasks. Once it has started, the answer stays as a record, unless they were waiting.
 */
export async function settleLostAccess(tx, event) {
    const person = sql.ref("rsvps.user_id");
    const lost = await tx.db
        .selectFrom("rsvps")
        .innerJoin("events", "events.id", "rsvps.event_id")
        .selectAll("rsvps")
        .where("rsvps.event_id", "=", event.id)
        .$if(event.starts_at <= tx.now, (rsvps) => rsvps.where("rsvps.status", "=", "waitlist"))
        .where(sql`(not ${seesEvent(person)} or ${barredFromEvent(person)})`)
        .execute();
    await dropAnswers(tx, event, lost);
    await unassignOutsiders(tx, eventScope(event.id));
    tx.announce(
        "refresh",
        lost.map(({ user_id }) => user_id),
    );
}
