import { screen } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import { createEvent } from "../../server/testing/scenes";
import { openApp, person, press, type } from "../testing/app";

test("a link to an event leads through sign-in to that event, with the token in the secure store", async () => {
    const [host, guest] = [await person(), await person()];
    const event = await createEvent(host, { visibility: "open", capacity: 1 });
    await openApp(null, `/events/${event.id}`);

    await type("Your name", "Cai");
    await type("Email", `new.${guest.email}`);
    await type("Password", guest.password);
    await press("Create account");
    await press("Going");

    expect(await screen.findByText("You are going")).toBeOnTheScreen();
    expect(JSON.parse(SecureStore.getItem("turnout.session")).state.token).toHaveLength(43);
});
