import { useController } from "react-hook-form";
import { Segments } from "../Choices";
import { Labelled } from "../Field";

const OPTIONS = [
    { value: "private", label: "Private", icon: "lock-closed" },
    { value: "open", label: "Open", icon: "earth" },
];

/**
 * The event form's `group_id`, `visibility`, `audience` and `invite_members`. It also gets `form`, and `event`
 * when this is an edit. An `audience` of null leaves the default to the server.
 */
export function VisibilityFields({ control }) {
    const { field } = useController({ control, name: "visibility" });
    const hint =
        field.value === "open" ? "Anyone signed in can find it and join." : "Only you and people you invite.";
    return (
        <Labelled label="Who can see it" hint={hint}>
            <Segments
                label="Who can see it"
                options={OPTIONS}
                value={field.value}
                onChange={field.onChange}
            />
        </Labelled>
    );
}
