import { fireEvent, screen } from "@testing-library/react-native";
import { createGroup } from "../../../server/testing/scenes";
import { openApp, person, press, type } from "../../testing/app";

test("an organizer asks a question, anonymous unless chosen otherwise, and votes", async () => {
    const owner = await person();
    await openApp(owner, `/polls/group/${(await createGroup(owner)).id}`);
    await press("New poll");
    await type("Question", "Which day?");
    await type("Option 1", "Friday");
    await press("Create poll");
    await screen.findByText("Enter an option.");
    await type("Option 2", "Saturday");
    await press("Create poll");

    fireEvent.press(await screen.findByRole("radio", { name: "Saturday, 0 votes" }));
    expect(await screen.findByRole("radio", { name: "Saturday, 1 vote" })).toBeChecked();
    expect(screen.getByText("Anonymous")).toBeOnTheScreen();
});
