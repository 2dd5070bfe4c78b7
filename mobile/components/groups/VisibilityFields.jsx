import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { defaultAudience } from "../../../contract/events";
import { describeEventChange, describeEventSight } from "../../../contract/visibility";
import { useEventReach, useGroupDetails } from "../../hooks/groups";
import { Segments } from "../Choices";
import { ToggleRow } from "../Row";
import { GroupPicker } from "./GroupPicker";
import { VisibilityChoice } from "./VisibilityChoice";

const AUDIENCES = [
    { value: "group", label: "All members" },
    { value: "invited", label: "Invited only" },
];

/**
 * The event form's `group_id`, `visibility`, `audience` and `invite_members`. `event` is given when this is
 * an edit. An `audience` of null stands for the group's default.
 */
export function VisibilityFields({ form: { control, setValue }, event }) {
    const [groupId, visibility, audience] = useWatch({
        control,
        name: ["group_id", "visibility", "audience"],
    });
    const group = useGroupDetails(groupId).data;
    const reach = useEventReach(event?.id).data;
    const chosen = { visibility, audience: audience ?? defaultAudience(group) };
    const isKnown = Boolean(group) || !groupId;
    const hasAudience = Boolean(group) && visibility === "private";

    const [wantsInvites, setWantsInvites] = useState(true);
    const offersInvites =
        !event && hasAudience && group.visibility === "open" && chosen.audience === "invited";
    useEffect(() => {
        setValue("invite_members", offersInvites && wantsInvites);
    }, [setValue, offersInvites, wantsInvites]);

    const set = (name, value) => setValue(name, value, { shouldDirty: true });
    function chooseGroup(next) {
        set("group_id", next?.id ?? null);
        set("audience", null);
        if (next?.visibility === "private") set("visibility", "private");
    }

    return (
        <>
            {!event && <GroupPicker group={group} onChange={chooseGroup} />}
            <VisibilityChoice
                value={visibility}
                onChange={(value) => set("visibility", value)}
                canBeOpen={group?.visibility !== "private"}
                sentence={isKnown && describeEventSight(chosen, group)}
                change={isKnown && reach && describeEventChange(event, chosen, group, reach)}
            >
                {hasAudience && (
                    <Segments
                        label="Who in the group can see it"
                        options={AUDIENCES}
                        value={chosen.audience}
                        onChange={(value) => set("audience", value)}
                    />
                )}
            </VisibilityChoice>
            {offersInvites && (
                <ToggleRow
                    title="Invite the current members"
                    note="Those who join the group later will not see it."
                    value={wantsInvites}
                    onChange={setWantsInvites}
                />
            )}
        </>
    );
}
