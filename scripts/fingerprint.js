import { createHash } from "node:crypto";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join, relative } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

const NOT_SOURCE = /^(node_modules|dist|android|ios|testing|\..*)$|\.test\./;

function* filesUnder(path) {
    if (!statSync(path).isDirectory()) return yield path;
    for (const name of readdirSync(path).sort()) {
        if (!NOT_SOURCE.test(name)) yield* filesUnder(join(path, name));
    }
}

/** A hash that changes when any source file at or under these paths does. */
export function fingerprint(paths) {
    const hash = createHash("sha256");
    for (const path of paths) {
        for (const file of filesUnder(join(ROOT, path)))
            hash.update(relative(ROOT, file)).update(readFileSync(file));
    }
    return hash.digest("hex");
}
