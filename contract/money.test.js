import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { LIMITS } from "./limits.js";
import { amountAsTyped, describeAmount, parseAmount } from "./money.js";

test("amounts are read as people type them", () => {
    const cases = [
        ["15", "GBP", 1500],
        ["15.5", "GBP", 1550],
        ["15,50", "EUR", 1550],
        [".5", "GBP", 50],
        ["15.", "GBP", 1500],
        ["1,250.00", "USD", 125000],
        ["1.250,00", "EUR", 125000],
        ["1 250,50 €", "EUR", 125050],
        ["CHF 1’250.-", "CHF", 125000],
        ["1,25,000.00", "INR", 12500000],
        [" £ 19.99 ", "GBP", 1999],
        ["15 gbp", "GBP", 1500],
        ["１，５００", "JPY", 1500],
        ["1.250", "KWD", 1250],
    ];
    for (const [typed, currency, cents] of cases)
        assert.deepEqual(parseAmount(typed, currency), { cents }, typed);
});

test("an amount that can be read two ways gets a message with both", () => {
    assert.deepEqual(parseAmount("1,250", "GBP"), {
        problem: "1,250 can be read two ways. Write 1250 or 1.25.",
    });
    assert.match(parseAmount("1.250", "EUR").problem, /two ways/);
});

test("what is not an amount is never guessed at", () => {
    for (const typed of ["", "free", "-5", "1e3", "15 50", "15€50", "1,2,3", "1.2.3", "0.125"]) {
        assert.equal(typeof parseAmount(typed, "EUR").problem, "string", typed);
    }
    assert.deepEqual(parseAmount("15.5", "JPY"), { problem: "JPY has no decimal places." });
});

test("every amount that is shown reads back the same", () => {
    const currencies = fc.constantFrom("GBP", "USD", "CAD", "BRL", "JPY", "KWD", "SEK", "INR");
    const readsBack = fc.property(fc.nat(LIMITS.cents), currencies, (cents, currency) => {
        assert.deepEqual(parseAmount(amountAsTyped(cents, currency), currency), { cents });
        assert.deepEqual(parseAmount(describeAmount(cents, currency), currency), { cents });
    });
    fc.assert(readsBack, { seed: 1, numRuns: 1000 });
});

test("a minor unit is the standard's, whatever the engine would show", () => {
    assert.deepEqual(parseAmount("3000", "HUF"), { cents: 300_000 });
    assert.deepEqual(parseAmount("3000", "IQD"), { cents: 3_000_000 });
});
