import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { groupInput } from "../../../contract/groups";
import { describeGroupChange, describeGroupSight } from "../../../contract/visibility";
import { Button } from "../../components/Button";
import { FormError, FormField } from "../../components/Form";
import { VisibilityChoice } from "../../components/groups/VisibilityChoice";
import { Header } from "../../components/Header";
import { Footer, Screen } from "../../components/Screen";
import { Pending } from "../../components/States";
import { useIsOnline } from "../../context/connection";
import { useDiscardGuard, useSubmit } from "../../hooks/form";
import { createGroup, editGroup, useGroupDetails, useGroupReach } from "../../hooks/groups";

const BLANK = { name: "", description: "", visibility: "private" };

/** Edits the group `id`, or creates one. */
export default function GroupFormScreen({ navigation, route: { params = {} } }) {
    const details = useGroupDetails(params.id);
    const reach = useGroupReach(params.id);
    if (!params.id || (details.data && reach.data)) {
        return <GroupForm group={details.data} reach={reach.data} navigation={navigation} />;
    }
    return (
        <Screen scrolls header={<Header title="Edit group" />}>
            <Pending resource={details.data ? reach : details} />
        </Screen>
    );
}

function GroupForm({ group, reach, navigation }) {
    const [opened] = useState(() => (group ? groupInput.parse(group) : BLANK));
    const isOnline = useIsOnline();
    const form = useForm({ defaultValues: opened, resolver: zodResolver(groupInput) });
    const { control } = form;
    const { value: visibility, onChange: setVisibility } = useController({
        control,
        name: "visibility",
    }).field;
    const markSaved = useDiscardGuard(form);
    const groupId = group?.id;

    const [submit, isBusy] = useSubmit(form, async (values) => {
        // Only what differs, so that a new name cannot reopen a group that someone has just made private.
        const edits = Object.fromEntries(
            Object.entries(values).filter(([name, value]) => value !== opened[name]),
        );
        const { id } = await (groupId ? editGroup(groupId, edits) : createGroup(values));
        markSaved();
        navigation.popTo("Group", { id });
    });

    const footer = (
        <Footer>
            <FormError control={control} />
            <Button
                size="large"
                label={group ? "Save changes" : "Create group"}
                disabled={!isOnline}
                isBusy={isBusy}
                onPress={submit}
            />
        </Footer>
    );

    return (
        <Screen
            scrolls
            header={<Header eyebrow={group?.name ?? "Turnout"} title={group ? "Edit group" : "New group"} />}
            footer={footer}
            offlineNote="Offline. Saving needs a connection, and what you type is kept."
        >
            <FormField control={control} name="name" label="Name" onSubmitEditing={submit} />
            <VisibilityChoice
                value={visibility}
                onChange={setVisibility}
                sentence={describeGroupSight(visibility)}
                change={group && visibility !== opened.visibility && describeGroupChange(visibility, reach)}
            />
            <FormField
                control={control}
                name="description"
                label="Description"
                placeholder="Who is it for, and what do you do?"
                multiline
            />
        </Screen>
    );
}
