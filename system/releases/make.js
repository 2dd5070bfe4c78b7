import assert from "node:assert/strict";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { gzipSync } from "node:zlib";
import { buildCommunity } from "../../server/testing/community.js";
import { NEW_SITE, runTurnout, startTurnout, tempFolder } from "../support/turnout.js";

// Run once for each release, and commit the file: every later release is tested against it.
test("a backup of a small community is kept under this release's version", async (t) => {
    const site = await NEW_SITE.SQLite(t);
    await buildCommunity(await startTurnout(t, site), { starts_at: "2099-06-05T18:00:00.000Z" });

    const file = join(tempFolder(t), "backup.db");
    assert.equal((await runTurnout(["backup", file], site)).code, 0);
    const version = (await runTurnout(["--version"], {})).output.trim();
    writeFileSync(new URL(`${version}.db.gz`, import.meta.url), gzipSync(readFileSync(file)));
});
