import { answerInTurn, createEvent, noticesOf } from "./scenes.js";

/** An open event with every place taken and a queue, as `{ host, event, going, waiting }`. */
export async function fullEvent(server, { places, waiting, ...details }) {
    const [host, ...people] = await server.people(1 + places + waiting);
    const event = await createEvent(host, { capacity: places, visibility: "open", ...details });
    await answerInTurn(people, event);
    return { host, event, going: people.slice(0, places), waiting: people.slice(places) };
}

/** How many notices of the type each person has. */
export const timesTold = (people, type) =>
    Promise.all(people.map(async (person) => (await noticesOf(person, type)).length));
