import { codeLetter } from "./codeLetter.js";
import { inviteLetter } from "./inviteLetter.js";
import { startLane } from "./lane.js";
import { noticeLetter } from "./noticeLetter.js";

/** How each kind of queued mail is written. A letter is undefined once its mail has gone stale. */
const LETTERS = { code: codeLetter, invite: inviteLetter, notice: noticeLetter };

/** Finds the retries that have come due, and what a stopped server left behind. */
const POLL_MILLISECONDS = 2000;

/** Each kind has a lane and connections of its own, so a sign-in code never waits behind reminders. */
export default async function mailService(app) {
    const lanes = Object.entries(LETTERS).map(([kind, writeLetter]) => startLane(app, kind, writeLetter));
    const wake = () => lanes.forEach((lane) => lane.wake());
    let poll;

    app.store.committed.on("mailQueued", wake);
    app.addHook("onReady", async () => {
        poll = setInterval(wake, POLL_MILLISECONDS).unref();
    });
    app.addHook("onClose", async () => {
        clearInterval(poll);
        await Promise.all(lanes.map((lane) => lane.stop()));
    });
}
