import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { fileNameOf, SPREADSHEET } from "./files.js";

const nameFor = (title) =>
    fileNameOf({ title, starts_at: "2027-03-05T23:30:00.000Z", tz: "Asia/Tokyo" }, SPREADSHEET);

test("a file is named after the title and the date in the event's zone", () => {
    assert.equal(nameFor("Q&A: Zoë's 5-a-side / 2"), "Q&A Zoë's 5-a-side 2 2027-03-06.xlsx");
    assert.equal(nameFor("../🎉?"), "Event 2027-03-06.xlsx");
});

test("any title gives a name that every file system takes", () => {
    const titles = fc.string({
        unit: fc.oneof(fc.constantFrom(...'./\\:"% -\u202e𠀀'), fc.string({ unit: "binary", maxLength: 1 })),
        size: "max",
        maxLength: 120,
    });
    const isValid = (title) => {
        const name = nameFor(title);
        assert.match(name, /^(?![ -])[^./\\:*?"<>|%#\p{C}]+\.xlsx$/u);
        assert.ok(Buffer.byteLength(name) <= 255);
    };
    fc.assert(fc.property(titles, isValid), { seed: 1, examples: [["𠀀".repeat(120)]] });
});
