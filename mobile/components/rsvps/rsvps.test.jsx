import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { answer, answerInTurn, createEvent, placesOf } from "../../../server/testing/scenes";
import { useConnection } from "../../context/connection";
import { pickOnAndroid } from "../../testing/androidPickers";
import { openApp, person, press, type } from "../../testing/app";
import { fakeSocket } from "../../testing/fakeSocket";

/** Ann has the one place, and Ben waits. */
async function fullGame(details) {
    const [host, ann, ben] = await Promise.all(["Host", "Ann", "Ben"].map((name) => person(name)));
    const event = await createEvent(host, {
        visibility: "open",
        capacity: 1,
        fee_cents: 500,
        currency: "GBP",
        ...details,
    });
    await answerInTurn([ann, ben], event);
    return { host, ann, ben, event, path: `/events/${event.id}` };
}

const shows = async (words) => expect(await screen.findByText(words)).toBeOnTheScreen();

afterEach(() => jest.restoreAllMocks());

test("giving up a place that others wait for asks first, and keeping it sends nothing", async () => {
    const { ann, ben, event, path } = await fullGame();
    await openApp(ann, path);
    await press("Not going");
    await press("Keep it");
    expect(await placesOf([ann, ben], event)).toEqual(["going", "waitlist 1"]);

    await press("Not going");
    await press("Give it up");
    await shows("You are not going");
    expect(await placesOf([ben], event)).toEqual(["going"]);
});

test("an answer is never queued offline", async () => {
    const { ben, event, path } = await fullGame();
    await openApp(ben, path);
    await shows("You are 1st on the waitlist");
    act(() => useConnection.setState({ isOnline: false }));
    await press("Maybe");
    await shows("Answering needs a connection.");
    act(() => useConnection.setState({ isOnline: true }));
    expect(await placesOf([ben], event)).toEqual(["waitlist 1"]);
});

test("a promotion shows when the socket tells of a change", async () => {
    const { ann, ben, event, path } = await fullGame();
    await openApp(ben, path);
    await shows("You are 1st on the waitlist");
    const { counts } = await answer(ann, event, "not_going");
    fakeSocket().receive("rsvp:changed", { event_id: event.id, counts });
    await shows("You are going");
});

test("an event in another zone shows its own time and the viewer's", async () => {
    const { ann, path } = await fullGame({ tz: "Pacific/Marquesas", starts_at: "2100-03-06T04:30:00Z" });
    await openApp(ann, path);
    await shows("Fri 5 March 2100, 19:00–20:00");
    await shows(/^Marquesas time · .* your time/);
});

test("an organizer records an amount, and a mark that the server did not get flips back", async () => {
    const { host, path } = await fullGame();
    await openApp(host, `${path}/attendees`);
    await press(/Ann/);
    await type("Amount paid (GBP)", "4,50");
    await press("Record");
    await shows("Paid £4.50");

    const checkIn = () => screen.getByRole("checkbox", { name: "Checked in: Ann" });
    const realFetch = fetch;
    jest.spyOn(globalThis, "fetch").mockImplementation((url, request) =>
        request.method === "PATCH"
            ? Promise.reject(new TypeError("Network request failed"))
            : realFetch(url, request),
    );
    fireEvent.press(checkIn());
    expect(checkIn()).toBeChecked();
    await shows(/Cannot reach the server/);
    await waitFor(() => expect(checkIn()).not.toBeChecked());
});

test("the phone's own picker moves the start, in the event's zone, and the end and the deadline follow", async () => {
    const { host, event, path } = await fullGame({
        starts_at: "2100-06-04T18:00:00Z",
        rsvp_closes_at: "2100-06-03T11:00:00Z",
    });
    await openApp(host, `/event-form/${event.id}`);
    const timestamp = Date.parse("2100-06-11T20:30Z");

    pickOnAndroid(timestamp);
    await press("Starts: Fri 4 Jun, 19:00");
    if (Platform.OS === "ios") {
        fireEvent(await screen.findByTestId("date-time-picker"), "change", { nativeEvent: { timestamp } });
        await shows("Fri 11 Jun, 20:30");
        await press("Done");
    }
    await shows("2 people will be told.");
    await press("Save changes");

    await shows("Fri 11 June 2100, 20:30–21:30");
    expect(await host.get(path)).toMatchObject({
        starts_at: "2100-06-11T19:30:00.000Z",
        rsvp_closes_at: "2100-06-10T12:30:00.000Z",
    });
});
