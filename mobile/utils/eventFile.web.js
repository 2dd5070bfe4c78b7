import { fileNameOf } from "../../contract/files";
import { MINUTE } from "../../contract/time";
import { callServer } from "./api";

/** Downloads one of the event's files. A plain link would not carry the session's token. */
export async function openEventFile(event, kind) {
    const response = await callServer("GET", `/events/${event.id}/${kind.route}`);
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement("a"), { href, download: fileNameOf(event, kind) }).click();
    setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
