import { fireEvent, screen } from "@testing-library/react-native";
import { createGroup } from "../../../server/testing/scenes";
import { openApp, person, press, type } from "../../testing/app";

test("an organizer starts a list, gives out a task and ticks it off", async () => {
    const [owner, ann] = [await person("Olu"), await person("Ann")];
    const group = await createGroup(owner, [ann]);
    await openApp(owner, `/tasks/group/${group.id}`);
    await press("New list");
    await type("Title", "Match day");
    await press("Save");
    await press("Add task");
    await type("Title", "Bring the ball");
    await press("Assignee: Unassigned");
    await press("Ann");
    await press("Save");
    fireEvent.press(await screen.findByRole("checkbox", { name: "Bring the ball" }));
    await screen.findByText("1 of 1 done");

    const { items } = await ann.get(`/groups/${group.id}/task-lists`);
    expect(items[0].tasks).toMatchObject([{ title: "Bring the ball", assignee_id: ann.id, done: true }]);
});
