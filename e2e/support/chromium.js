import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** The browser that CHROMIUM names, or the first on the PATH. With neither, Playwright uses its own. */
export const findChromium = () =>
    process.env.CHROMIUM ??
    process.env.PATH.split(delimiter)
        .flatMap((folder) => NAMES.map((name) => join(folder, name)))
        .find(existsSync);
