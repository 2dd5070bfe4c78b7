import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { readAddressList } from "./addressList.js";

const BOTH = ["ann@example.org", "bo@example.org"];

for (const [form, text] of Object.entries({
    "commas and spaces": " Ann@Example.org ,bo@example.org, ",
    "spaces alone": "ann@example.org bo@example.org",
    "a sentence": "ann@example.org and bo@example.org.",
    "Windows lines": "\ufeffann@example.org\r\n\r\nbo@example.org\r\n",
    "quoted names": '"Lee, Ann" <ann@example.org>, “Bo; the \\"boss\\"” <bo@example.org>',
    "Outlook's names": "Lee, Ann <ann@example.org>; Ng, Bo (Sales) <bo@example.org>",
    "an address as the name": "\"old@example.org\" <ann@example.org>, 'bo@example.org' <bo@example.org>",
    "a header line": "To: Ann Lee <ann@example.org>, 吴波 <bo@example.org>",
    "spreadsheet rows": "Name\tE-mail\tPhone\nAnn Lee\tann@example.org\t0770\nBo\tbo@example.org\t",
    "a CSV file": 'First,Last,Email\nAnn,"Lee, Jr.",ann@example.org\n,,\nBo,Ng,"bo@example.org"',
    "a list with bullets": "- ann@example.org (Ann)\n2. Bo: bo@example.org",
    links: "mailto:ann@example.org, Bo <mailto:bo@example.org>",
    "wide and hidden characters": "\u202aann＠example.org\u202c，bo@example.org\u200b",
    repeats: "ann@example.org; ANN@example.org\nbo@example.org\nAnn <ann@example.org>",
})) {
    test(`reads ${form}`, () => assert.deepEqual(readAddressList(text), { addresses: BOTH, unreadable: [] }));
}

test("keeps the punctuation that belongs to an address", () => {
    assert.deepEqual(readAddressList("o’neil+five.a-side@example.co.uk").addresses, [
        "o'neil+five.a-side@example.co.uk",
    ]);
});

test("names each entry that is not an address, and guesses at none", () => {
    const unreadable = ["cy", "di@example", "ed lee@example.org", "flo@@example.org", "gus@example .org"];
    assert.deepEqual(readAddressList([BOTH[0], ...unreadable, BOTH[1]].join(", ")), {
        addresses: BOTH,
        unreadable,
    });
});

test("names a spreadsheet's row that has no address", () => {
    assert.deepEqual(readAddressList("Ann\tann@example.org\nCy\tcy.example.org"), {
        addresses: [BOTH[0]],
        unreadable: ["Cy\tcy.example.org"],
    });
});

test("finds every address, in any mix of forms and separators", () => {
    const entry = fc.record({
        address: fc.stringMatching(/^[a-z]{1,8}@[a-z]{1,8}\.org$/),
        form: fc.constantFrom("%", "<%>", "Zoë Ng <%>", '"Ng, Zoë" <%>', "% (Zoë)"),
        separator: fc.constantFrom(",", ", ", "; ", "\n", "\r\n", "\t", ",\n"),
    });
    fc.assert(
        fc.property(fc.array(entry), (entries) => {
            const text = entries.map(
                ({ address, form, separator }) => form.replace("%", address) + separator,
            );
            const addresses = [...new Set(entries.map(({ address }) => address))];
            assert.deepEqual(readAddressList(text.join("")), { addresses, unreadable: [] });
        }),
        { seed: 31, numRuns: 500 },
    );
});
