import { selectJoinedPeople } from "../access/scopes.js";

/** After the commit, the apps of everyone in the group or event read again what they are showing. */
export async function refreshEveryoneIn(tx, scope) {
    const people = await selectJoinedPeople(tx.db, scope).execute();
    tx.announce(
        "refresh",
        people.map(({ user_id }) => user_id),
    );
}
