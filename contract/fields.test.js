import assert from "node:assert/strict";
import { test } from "node:test";
import { instant } from "./fields.js";

test("a time is taken with any spelling of its offset, and refused with none", () => {
    for (const ending of [
        "10:00:00+01:00",
        "10:00:00+0100",
        "10:00:00+01",
        "10:00+01:00",
        "09:00Z",
        "03:30-0530",
    ]) {
        assert.equal(instant.parse(`2030-03-01T${ending}`), "2030-03-01T09:00:00.000Z", ending);
    }
    for (const text of ["2030-03-01T10:00:00", "2030-03-01", "2030-02-30T10:00Z", "soon"]) {
        assert.equal(instant.safeParse(text).success, false, text);
    }
});
