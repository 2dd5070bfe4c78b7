import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import * as z from "zod";
import { groupInput } from "../../../contract/groups";
import { describeGroupChange, describeGroupSight } from "../../../contract/visibility";
import { FormField, FormFooter } from "../../components/Form";
import { VisibilityChoice } from "../../components/groups/VisibilityChoice";
import { Header } from "../../components/Header";
import { PictureField } from "../../components/images/PictureField";
import { Screen } from "../../components/Screen";
import { Pending } from "../../components/States";
import { useDiscardGuard, useSubmit } from "../../hooks/form";
import { createGroup, editGroup, saveCover, useGroupDetails, useGroupReach } from "../../hooks/groups";

const BLANK = { name: "", description: "", visibility: "private", cover: undefined };

const formInput = groupInput.extend({ cover: z.any().optional() });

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
    // It follows each save, so that trying again after a refused cover does not make a second group.
    const [saved, setSaved] = useState(group);
    const form = useForm({
        defaultValues: { ...BLANK, ...(group && groupInput.parse(group)) },
        resolver: zodResolver(formInput),
    });
    const { control } = form;
    const { field: visibility } = useController({ control, name: "visibility" });
    const { field: cover } = useController({ control, name: "cover" });
    const markSaved = useDiscardGuard(form);

    const [submit, isBusy] = useSubmit(form, async ({ cover: picture, ...details }) => {
        const stored = await (saved ? editGroup(saved, details) : createGroup(details));
        setSaved({ id: stored.id, ...details });
        await saveCover(stored.id, picture);
        markSaved();
        navigation.popTo("Group", { id: stored.id });
    });

    const footer = (
        <FormFooter
            control={control}
            label={saved ? "Save changes" : "Create group"}
            isBusy={isBusy}
            onPress={submit}
        />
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
                value={visibility.value}
                onChange={visibility.onChange}
                sentence={describeGroupSight(visibility.value)}
                change={
                    group &&
                    visibility.value !== saved.visibility &&
                    describeGroupChange(visibility.value, reach)
                }
            />
            <FormField
                control={control}
                name="description"
                label="Description"
                placeholder="Who is it for, and what do you do?"
                multiline
            />
            <PictureField
                kind="cover"
                label="Cover"
                url={group?.cover_url}
                value={cover.value}
                onChange={cover.onChange}
            />
        </Screen>
    );
}
