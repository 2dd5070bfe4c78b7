import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { existsSync, readdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { answer, answerInTurn, createEvent, noticesOf, placesOf } from "../../server/testing/scenes.js";
import { startTurnout, tempFolder } from "./turnout.js";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));

export async function npm(cwd, ...args) {
    return (await promisify(execFile)("npm", args, { cwd, maxBuffer: Infinity })).stdout;
}

/** Installs Turnout in an empty folder, and uses it there with no setting but its port. */
export async function installAndTry(t, source) {
    const cwd = tempFolder(t);
    writeFileSync(join(cwd, "package.json"), "{}");
    await npm(cwd, "install", "--no-audit", "--no-fund", "--prefer-offline", source);
    const appTools = readdirSync(join(cwd, "node_modules")).filter((name) =>
        /^@?(expo|react|metro)/.test(name),
    );
    assert.deepEqual(appTools, []);

    const command = [join(cwd, "node_modules/.bin/turnout")];
    const server = await startTurnout(t, {}, { command, cwd });

    const page = await (await fetch(`${server.url}/events/any-screen`)).text();
    const script = await fetch(server.url + /<script[^>]* src="([^"]+)"/.exec(page)[1]);
    assert.match(script.headers.get("content-type"), /javascript/);

    const [host, first, second] = await server.people(3);
    const event = await createEvent(host, { capacity: 1, visibility: "open" });
    await answerInTurn([first, second], event);
    assert.deepEqual(await placesOf([first, second], event), ["going", "waitlist 1"]);
    await answer(first, event, "not_going");
    assert.deepEqual(await placesOf([first, second], event), ["not_going", "going"]);
    assert.equal((await noticesOf(second, "promoted")).length, 1);

    await promisify(execFile)(command[0], ["backup", "backup.db"], { cwd, env: { PATH: process.env.PATH } });
    assert.ok(existsSync(join(cwd, "backup.db")));
    assert.equal((await server.stop()).code, 0);
}
