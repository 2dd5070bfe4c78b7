import sharp from "sharp";
import { say } from "./chat.js";
import { invite } from "./invites.js";
import { answerInTurn, createEvent, createGroup, inHours, shareLink } from "./scenes.js";

export const picture = () =>
    sharp({ create: { width: 8, height: 8, channels: 3, background: "teal" } })
        .png()
        .toBuffer();

/** A little of everything that Turnout stores, made through the API. */
export async function buildCommunity(server, { starts_at = inHours(24 * 30) } = {}) {
    const people = [];
    for (const [index, name] of ["Amara", "Zoë", "李雷", "Dev", "Eli"].entries()) {
        people.push(await server.person(name, { email: `member${index}@example.org` }));
    }
    const [owner, going, waiting, removed, outsider] = people;
    const members = [going, waiting];

    const group = await createGroup(owner, [...members, removed]);
    await owner.delete(`/groups/${group.id}/members/${removed.id}`);
    const avatar = await owner.put("/me/avatar", await picture());
    await owner.put(`/groups/${group.id}/cover`, await picture());
    await going.patch("/me", { phone: "+44 20 7946 0000", share_phone: true });
    await going.patch("/me/notify-prefs", { message: false });
    await going.put("/me/device", { token: "a-device", platform: "android" });

    const event = await createEvent(owner, { group_id: group.id, starts_at, capacity: 1, fee_cents: 1500 });
    await answerInTurn(members, event);
    await owner.patch(`/events/${event.id}/attendees/${going.id}`, { paid: true });
    await owner.patch(`/events/${event.id}`, { location: "Pitch 3" });
    await outsider.post(`/invites/${(await shareLink(owner, event)).code}/accept`);
    const link = await shareLink(owner, group);
    for (const item of [group, event]) await invite(owner, item, { emails: ["invitee@example.org"] });

    const scope = { scope_type: "group", scope_id: group.id };
    const poll = await owner.post("/polls", { ...scope, question: "Which day?", options: ["Fri", "Sat"] });
    await going.put(`/polls/${poll.id}/vote`, { option_index: 1 });
    const taskList = await owner.post("/task-lists", { ...scope, title: "Kit" });
    const task = await owner.post(`/task-lists/${taskList.id}/tasks`, {
        title: "Bibs",
        assignee_id: going.id,
    });

    const socket = await owner.connect();
    const message = await say(socket, group, "See you there ⚽");
    await say(socket, await owner.post("/threads/direct", { user_id: going.id }), "Bring the ball");
    socket.close();

    const things = { group, event, link, poll, taskList, task, message, avatar };
    return { people, owner, going, waiting, removed, ...things };
}
