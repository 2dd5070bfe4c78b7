import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { fileNameOf } from "../../contract/files";
import { callServer } from "./api";

/** Fetches one of the event's files into the cache folder, and opens the share sheet with it. */
export async function openEventFile(event, kind) {
    const response = await callServer("GET", `/events/${event.id}/${kind.route}`);
    const bytes = new Uint8Array(await response.arrayBuffer());
    const file = new File(Paths.cache, fileNameOf(event, kind));
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: kind.mimeType, dialogTitle: event.title });
}
