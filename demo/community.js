import { DateTime } from "luxon";
import { say } from "../server/testing/chat.js";
import { admit, answer, answerInTurn, createGroup, shareLink } from "../server/testing/scenes.js";

/* An invented community, made through the API as its people would make it. */

const NAMES = `Amara Khan, Ben Lloyd, Chloé Martin, Dev Nair, Elif Özkan, Finn Walsh, Grace Osei, Hugo Silva,
    Ines Berg, Jonah Reid, Kasia Nowak, Luis Ortega, Mei Tanaka, Noor Haddad, Owen Price, Priya Shah,
    Quinn Doyle, Rosa Conti`.split(/,\s+/);

const tz = "Europe/London";

/** The times of an event on a weekday (1 is Monday), `weeks` after the next one that is two days off or more. */
function on(weekday, hour, { weeks = 0, hours = 1 } = {}) {
    const earliest = DateTime.now().setZone(tz).plus({ days: 2 }).set({ hour }).startOf("hour");
    const start = earliest.plus({ days: (weekday - earliest.weekday + 7) % 7, weeks });
    return { tz, starts_at: start.toISO(), ends_at: start.plus({ hours }).toISO(), currency: "GBP" };
}

async function chat(scope, lines) {
    for (const [person, body] of lines) {
        const socket = await person.connect();
        await say(socket, scope, body);
        socket.close();
    }
}

async function poll(organizer, scope, question, options, voters) {
    const { id } = await organizer.post("/polls", { ...scope, question, options });
    for (const [index, voter] of voters.entries()) {
        await voter.put(`/polls/${id}/vote`, { option_index: index % 2 && index % options.length });
    }
}

async function weeklyGame(organizer, players) {
    const club = await createGroup(organizer, players, {
        description: "Fridays at Mill Lane. All standards.",
    });
    const details = {
        ...{
            title: "Friday football",
            group_id: club.id,
            location: "Mill Lane, pitch 1",
            capacity: 10,
            fee_cents: 500,
        },
        description: "Bring a dark and a light shirt. The gate opens at 18:45.",
    };
    const game = await organizer.post("/events", { ...details, ...on(5, 19) });
    await answerInTurn([organizer, ...players.slice(0, 12)], game);
    await answerInTurn(players.slice(12, 14), game, "maybe");
    for (const { id } of players.slice(0, 7))
        await organizer.patch(`/events/${game.id}/attendees/${id}`, { paid: true });
    await organizer.patch(`/events/${game.id}`, { location: "Mill Lane, pitch 2" });
    await answerInTurn(
        players.slice(3, 7),
        await organizer.post("/events", { ...details, ...on(5, 19, { weeks: 1 }) }),
    );

    await chat(club, [
        [players[0], "Is it still pitch 1?"],
        [organizer, "Pitch 2. I have updated the event."],
        [players[1], "Who has the ball this week?"],
    ]);
    await chat(game, [[players[2], "I can give two people a lift from the station."]]);
    const scope = { scope_type: "group", scope_id: club.id };
    await poll(
        organizer,
        scope,
        "When should we start in spring?",
        ["19:00", "19:30", "20:00"],
        players.slice(0, 9),
    );
    const kit = await organizer.post("/task-lists", { ...scope, title: "Kit" });
    for (const [title, { id }] of [
        ["Wash the bibs", players[10]],
        ["Buy a new ball", players[1]],
    ]) {
        await organizer.post(`/task-lists/${kit.id}/tasks`, {
            title,
            assignee_id: id,
            due_at: game.starts_at,
        });
    }
    return { club, game, kit };
}

async function association(secretary, members) {
    const description = "Sixty plots behind the old dairy. Visitors are welcome at our open days.";
    const group = await createGroup(secretary, members, {
        name: "Allotments",
        visibility: "open",
        description,
    });
    const event = (details) => secretary.post("/events", { group_id: group.id, ...details });

    const fair = await event({
        title: "Seed swap",
        location: "Allotment shed",
        visibility: "open",
        capacity: 30,
        ...on(6, 10, { hours: 3 }),
    });
    await answerInTurn(members.slice(1), fair);
    const meeting = await event({
        title: "Committee meeting",
        location: "Library",
        ...on(1, 20, { weeks: 1 }),
    });
    const committee = members.slice(0, 4);
    await admit(secretary, meeting, committee);
    await poll(
        secretary,
        { scope_type: "event", scope_id: meeting.id },
        "Raise the plot rent to £40?",
        ["Yes", "No"],
        committee.slice(1),
    );
}

/** `join(name)` gives a new signed-in person. Returns who and what is worth looking at. */
export async function populate(join) {
    const people = await Promise.all(NAMES.map((name) => join(name)));
    const [organizer, ...players] = people;
    const [waiting, secretary, conductor] = [players[10], players.at(-1), players.at(-2)];
    for (const person of players.slice(0, 5)) await person.patch("/me", { share_email: true });

    const { club, game, kit } = await weeklyGame(organizer, players);
    await association(secretary, people.slice(0, 14));

    const choir = await createGroup(conductor, [], {
        name: "Riverside Choir",
        visibility: "open",
        description: "No auditions.",
    });
    const rehearsal = {
        title: "Open rehearsal",
        location: "St Anne's hall",
        visibility: "open",
        group_id: choir.id,
    };
    await answer(conductor, await conductor.post("/events", { ...rehearsal, ...on(3, 19, { hours: 2 }) }));
    await conductor.post("/invites", { target_type: "group", target_id: choir.id, emails: [waiting.email] });

    const direct = await players[0].post("/threads/direct", { user_id: organizer.id });
    await chat(direct, [[players[0], "I will be ten minutes late on Friday."]]);
    return { organizer, waiting, secretary, club, game, kit, link: await shareLink(organizer, game) };
}
