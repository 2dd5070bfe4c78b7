import { useState } from "react";
import { useHome } from "../../hooks/home";
import { Avatar } from "../Avatar";
import { PickerField } from "../Field";
import { Icon } from "../Icon";
import { Row } from "../Row";
import { Sheet } from "../Sheet";
import { describeGroup } from "./wording";

const NO_GROUP = "No group";

/** Chooses one of my groups, or none. `onChange` gets the group, or null. */
export function GroupPicker({ group, onChange }) {
    const groups = useHome().data?.groups ?? [];
    const [isOpen, setOpen] = useState(false);
    if (groups.length === 0) return null;

    function choice(option, props) {
        const isChosen = option?.id === group?.id;
        const choose = () => {
            setOpen(false);
            if (!isChosen) onChange(option);
        };
        return (
            <Row
                key={option?.id}
                role="radio"
                aria-checked={isChosen}
                label={props.title}
                onPress={choose}
                {...props}
            >
                {isChosen && <Icon name="checkmark" tone="accent" />}
            </Row>
        );
    }

    return (
        <>
            <PickerField
                label="Group"
                value={group?.name}
                placeholder={NO_GROUP}
                icon="chevron-down"
                onPress={() => setOpen(true)}
            />
            <Sheet title="Group" isOpen={isOpen} onClose={() => setOpen(false)}>
                {choice(null, { icon: "person-outline", title: NO_GROUP, note: "An event of its own" })}
                {groups.map((option) =>
                    choice(option, {
                        before: <Avatar name={option.name} url={option.cover_url} size={40} />,
                        title: option.name,
                        note: describeGroup(option),
                    }),
                )}
            </Sheet>
        </>
    );
}
