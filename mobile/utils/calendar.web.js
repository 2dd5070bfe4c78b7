import { CALENDAR_FILE } from "../../contract/files";
import { openEventFile } from "./eventFile";

export async function addToCalendar(event) {
    await openEventFile(event, CALENDAR_FILE);
    return "downloaded";
}
