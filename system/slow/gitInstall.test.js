import { test } from "node:test";
import { pathToFileURL } from "node:url";
import { installAndTry, ROOT } from "../support/install.js";

// npm installs the app's build tools in a clone of its own and builds there, which takes minutes.
test("installed from a git URL, Turnout serves the app and runs a waitlist", (t) =>
    installAndTry(t, `git+${pathToFileURL(ROOT)}`));
