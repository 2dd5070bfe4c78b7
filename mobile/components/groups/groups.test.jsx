import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { createGroup } from "../../../server/testing/scenes";
import { openApp, person, press, type } from "../../testing/app";

test("a shared address and number open the phone's mail and dialler, and unshared ones are absent", async () => {
    const [owner, ben] = [await person("Ada"), await person("Ben")];
    await ben.patch("/me", { phone: "+44 (0)20 7946-0000", share_phone: true, share_email: true });
    const group = await createGroup(owner, [ben]);
    const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await openApp(owner, `/groups/${group.id}?tab=members`);

    for (const name of [/^Email/, /^Call/]) fireEvent.press(await screen.findByRole("link", { name }));
    expect(openURL.mock.calls).toEqual([[`mailto:${ben.email}`], ["tel:+442079460000"]]);
    expect(screen.queryByText(owner.email)).toBeNull();
});

test("an outsider who opens a link to an open group gets its tabs by joining", async () => {
    const [owner, outsider] = [await person("Ada"), await person("Ben")];
    const group = await createGroup(owner, [], { visibility: "open" });
    await openApp(outsider, `/groups/${group.id}?tab=members`);

    await screen.findByText("No open events");
    expect(screen.queryByRole("tab", { name: "Members" })).toBeNull();
    await press(`Join ${group.name}`);
    expect(await screen.findByText("Member · you")).toBeOnTheScreen();
});

test("a new name does not reopen a group that another organizer has just made private", async () => {
    const owner = await person();
    const group = await createGroup(owner, [], { visibility: "open" });
    await openApp(owner, `/group-form/${group.id}`);
    await type("Name", "Sevens");
    await owner.patch(`/groups/${group.id}`, { visibility: "private" });
    await press("Save changes");

    await screen.findByRole("tab", { name: "Members" });
    expect(await owner.get(`/groups/${group.id}`)).toMatchObject({ name: "Sevens", visibility: "private" });
});
