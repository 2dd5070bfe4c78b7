import assert from "node:assert/strict";
import { test } from "node:test";
import { folded, ordinal } from "./words.js";

test("places in a queue read as people say them", () => {
    const places = [1, 2, 3, 4, 11, 12, 13, 21, 22, 101, 111, 112];
    assert.equal(places.map(ordinal).join(" "), "1st 2nd 3rd 4th 11th 12th 13th 21st 22nd 101st 111th 112th");
});

test("case and accents fold away in any script", () => {
    for (const [written, typed] of [
        ["Café", "CAFE"],
        ["Straße", "STRASSE"],
        ["Łódź", "lodz"],
        ["İSTANBUL", "ıstanbul"],
        ["Ὀδυσσεύς", "ΟΔΥΣΣΕΥΣ"],
        ["Ёлка", "елка"],
        ["Việt", "viet"],
        ["ＡＢＣ", "abc"],
        ["St Anne’s", "st anne's"],
    ]) {
        assert.equal(folded(written), folded(typed), written);
    }
});

test("marks that spell another word are kept", () => {
    assert.notEqual(folded("काम"), folded("कम"));
    assert.notEqual(folded("がき"), folded("かき"));
});
