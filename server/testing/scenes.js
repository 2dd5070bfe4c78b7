import { currentTime, HOUR, shifted } from "../../contract/time.js";

/* Steps that many tests take, all through the API. */

export const inHours = (hours) => shifted(currentTime(), hours * HOUR);

export function createEvent(host, details = {}) {
    const starts_at = details.starts_at ?? inHours(48);
    const ends_at = shifted(starts_at, HOUR);
    return host.post("/events", {
        title: "Friday football",
        tz: "Europe/London",
        starts_at,
        ends_at,
        ...details,
    });
}

export const shareLink = (organizer, item) =>
    organizer.post("/invites", {
        target_type: "title" in item ? "event" : "group",
        target_id: item.id,
        link: true,
    });

/** Lets people into a group or an event by a share link. */
export async function admit(organizer, item, people) {
    const { code } = await shareLink(organizer, item);
    for (const person of people) await person.post(`/invites/${code}/accept`);
}

export async function createGroup(owner, members = [], details = {}) {
    const group = await owner.post("/groups", { name: "Five-a-side", ...details });
    await admit(owner, group, members);
    return group;
}

export const answer = (person, event, status = "going") => person.put(`/events/${event.id}/rsvp`, { status });

export async function answerInTurn(people, event, status) {
    for (const person of people) await answer(person, event, status);
}

/** "going", "waitlist 2" and so on for each person, or null for no answer. */
export const placesOf = (people, event) =>
    Promise.all(
        people.map(async (person) => {
            const { my_rsvp } = await person.get(`/events/${event.id}`);
            return my_rsvp && [my_rsvp.status, my_rsvp.position].join(" ").trim();
        }),
    );

export const noticesOf = async (person, type) =>
    (await person.get("/notices?limit=200")).items.filter((notice) => notice.type === type);

/** Stops `Date` for the rest of the test, at `time` or now. Move it with `t.mock.timers.tick` or `setTime`. */
export const stopClock = (t, time = currentTime()) =>
    t.mock.timers.enable({ apis: ["Date"], now: Date.parse(time) });
