import { mock } from "node:test";
import { DAY } from "../contract/time.js";
import { runReminderJob } from "../server/reminders/job.js";
import { answer, createEvent, inHours } from "../server/testing/scenes.js";
import { button, expect, test, text } from "./support/test.js";

async function goingScene(server, details) {
    const [host, guest] = [await server.person("Host"), await server.person("Ann")];
    const event = await createEvent(host, { visibility: "open", ...details });
    await answer(guest, event);
    const moveTo = (location) => host.patch(`/events/${event.id}`, { location });
    return { host, guest, event, moveTo };
}

const connected = (server) => expect.poll(() => server.app.io.sockets.sockets.size).toBe(1);

test("a change shows as a toast, counts on the bell and opens its event", async ({ server, phone }) => {
    const { guest, moveTo } = await goingScene(server);
    await moveTo("North park");
    await moveTo("South park");
    const page = await phone(guest);
    await connected(server);

    await moveTo("Mill Lane");
    await expect(page.getByRole("status").getByText(/New location: Mill Lane/)).toBeVisible();
    await button(page, "Notifications, 3 unread").click();
    await button(page, /^Unread.*Mill Lane/).click();
    await expect(page).toHaveURL(/\/events\//);

    await button(page, "Back").click();
    await expect(text(page, "2 unread")).toBeVisible();
    await button(page, "Mark as read").last().click();
    await expect(text(page, "1 unread")).toBeVisible();
    await button(page, "Mark all as read").click();
    await expect(button(page, /^Unread/)).toHaveCount(0);
});

test("an invite to a private event leads to the invite", async ({ server, phone }) => {
    const [host, guest] = [await server.person("Host"), await server.person("Ann", { confirmed: true })];
    const event = await createEvent(host);
    await host.post("/invites", { target_type: "event", target_id: event.id, emails: [guest.email] });
    const page = await phone(guest, "/notifications");
    await button(page, /^Unread/).click();
    await expect(page).toHaveURL(/\/invite\//);
});

test("a switched-off type is kept in the list, and the switch is remembered", async ({ server, phone }) => {
    const { guest, moveTo } = await goingScene(server);
    const page = await phone(guest, "/profile");
    const toggle = page.getByRole("switch", { name: "Changes and cancellations" });
    await toggle.click();
    await expect.poll(async () => (await guest.get("/me/notify-prefs")).change).toBe(false);
    await page.reload();
    await expect(toggle).not.toBeChecked();

    await page.goto("/notifications");
    await expect(text(page, "Nothing new")).toBeVisible();
    await moveTo("Mill Lane");
    await expect(text(page, /Mill Lane/)).toHaveCount(1);
});

test("a tab in the background raises the browser's notification for a reminder", async ({
    server,
    phone,
}) => {
    const { guest, event } = await goingScene(server, { starts_at: inHours(25) });
    const page = await phone(guest);
    await connected(server);
    // A headless browser has no notifications of its own, and always has the focus.
    await page.evaluate(() => {
        window.raised = [];
        window.Notification = class {
            static permission = "granted";
            constructor(title, { body }) {
                window.raised.push(Object.assign(this, { body, close() {} }));
            }
        };
        document.hasFocus = () => false;
    });

    mock.timers.enable({ apis: ["Date"], now: Date.parse(event.starts_at) - DAY });
    await runReminderJob(server.app.store).finally(() => mock.timers.reset());
    await expect
        .poll(() => page.evaluate(() => window.raised.map(({ body }) => body)))
        .toEqual([expect.stringContaining("Friday football starts")]);
    await page.evaluate(() => window.raised[0].onclick());
    await expect(page).toHaveURL(`/events/${event.id}`);
});
