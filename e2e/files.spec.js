import { readFile } from "node:fs/promises";
import ICAL from "ical.js";
import readExcelFile from "read-excel-file/node";
import { answerInTurn, createEvent } from "../server/testing/scenes.js";
import { button, expect, test, text } from "./support/test.js";

async function download(page, label) {
    const [file] = await Promise.all([page.waitForEvent("download"), button(page, label).click()]);
    return { name: file.suggestedFilename(), content: await readFile(await file.path()) };
}

test("three attendees export as three rows, with 1500 cents as 15", async ({ server, phone }) => {
    const [host, ...people] = await server.people(4);
    const event = await createEvent(host, { visibility: "open", starts_at: "2099-03-05T19:00:00Z" });
    await answerInTurn(people, event);
    await host.patch(`/events/${event.id}/attendees/${people[1].id}`, { paid: true, paid_cents: 1500 });

    const { name, content } = await download(
        await phone(host, `/events/${event.id}/attendees`),
        "Export to Excel",
    );
    const [, ...rows] = (await readExcelFile(content))[0].data;
    expect(name).toBe("Friday football 2099-03-05.xlsx");
    expect(rows.map(([who, , , paid, amount]) => [who, paid, amount])).toEqual([
        [people[0].name, "No", 0],
        [people[1].name, "Yes", 15],
        [people[2].name, "No", 0],
    ]);
});

test("adding to the calendar again after an edit gives the same entry, updated", async ({
    server,
    phone,
}) => {
    const host = await server.person();
    const event = await createEvent(host, { location: "Mill Lane" });
    const page = await phone(host, `/events/${event.id}`);
    const add = async () => {
        const { content } = await download(page, "Add to calendar");
        return new ICAL.Event(ICAL.Component.fromString(content.toString()).getFirstSubcomponent("vevent"));
    };

    const first = await add();
    await expect(text(page, "Open the downloaded file")).toBeVisible();
    await host.patch(`/events/${event.id}`, { location: "North park" });
    const second = await add();
    expect([first.location, second.location, second.uid]).toEqual(["Mill Lane", "North park", first.uid]);
    expect(second.sequence).toBeGreaterThan(first.sequence);
});
