import { createEvent, createGroup, inHours } from "../server/testing/scenes.js";
import { button, expect, test, text } from "./support/test.js";

test("Home scrolls on past its first 30 events, and ended ones are under Past events", async ({
    server,
    phone,
}) => {
    const host = await server.person();
    const over = await createEvent(host, { title: "Last season" });
    await server.db
        .updateTable("events")
        .set({ starts_at: inHours(-3), ends_at: inHours(-2) })
        .where("id", "=", over.id)
        .execute();
    for (let week = 1; week <= 55; week++)
        await createEvent(host, { title: `Week ${week}`, starts_at: inHours(168 * week) });
    const page = await phone(host);

    await text(page, /^Week 1$/).hover();
    await expect(async () => {
        await page.mouse.wheel(0, 2000);
        await expect(text(page, "Week 55")).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [100] });
    await button(page, "Past events").click();
    await button(page, /Last season/).click();
    await expect(text(page, "This event has ended")).toBeVisible();
});

test("the link in a nudge offers the invite to someone who has not accepted it yet", async ({
    server,
    phone,
}) => {
    const [host, invitee] = await server.people(2);
    const group = await createGroup(host, [invitee]);
    const event = await createEvent(host);
    await host.post("/invites", { target_type: "event", target_id: event.id, group_id: group.id });
    const page = await phone(invitee, `/events/${event.id}`);

    await button(page, /^Accept/).click();
    await expect(text(page, "Are you going?")).toBeVisible();
});
