import { waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { SPREADSHEET } from "../../../contract/files";
import { createEvent } from "../../../server/testing/scenes";
import { openApp, person, press } from "../../testing/app";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("the export is saved under the event's name and shared, also a second time", async () => {
    const host = await person();
    const event = await createEvent(host, { title: "Fête / 2", starts_at: "2099-03-05T19:00:00Z" });
    await openApp(host, `/events/${event.id}/attendees`);
    for (const times of [1, 2]) {
        await press("Export to Excel");
        await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(times));
    }

    const [uri, options] = shareAsync.mock.lastCall;
    expect(decodeURI(uri)).toMatch(/\/Fête 2 2099-03-05\.xlsx$/);
    expect(options.mimeType).toBe(SPREADSHEET.mimeType);
    const zipSignature = [0x50, 0x4b, 3, 4];
    expect([...(await new File(uri).bytes()).slice(0, 4)]).toEqual(zipSignature);
});
