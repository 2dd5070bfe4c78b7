import { inZone } from "./time.js";

/** The files that an event can be downloaded as. */
export const SPREADSHEET = {
    route: "export",
    extension: "xlsx",
    mimeType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
};
export const CALENDAR_FILE = {
    route: "calendar.ics",
    extension: "ics",
    mimeType: "text/calendar; charset=utf-8",
};

// A character takes up to 4 bytes, and a file's name has 255.
const TITLE_CHARACTERS = 56;

/** "Friday football 2027-03-05.xlsx". Only letters, digits and mild punctuation are safe on every system. */
export function fileNameOf({ title, starts_at, tz }, { extension }) {
    const words = title.replace(/[^\p{L}\p{M}\p{N}'’&(),_-]+/gu, " ").replace(/^[ -]+/, "");
    const name = [...words].slice(0, TITLE_CHARACTERS).join("").trim() || "Event";
    return `${name} ${inZone(starts_at, tz).toISODate()}.${extension}`;
}
