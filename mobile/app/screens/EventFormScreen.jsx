import { useState } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { currentTime } from "../../../contract/time";
import { EditPreview } from "../../components/events/EditPreview";
import {
    blankValues,
    editsTo,
    resolverFor,
    valuesForCopy,
    valuesOf,
} from "../../components/events/eventForm";
import { WhenFields } from "../../components/events/WhenFields";
import { FormField, FormFooter } from "../../components/Form";
import { VisibilityFields } from "../../components/groups/VisibilityFields";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { Pending } from "../../components/States";
import { createEvent, editEvent, useEventDetails } from "../../hooks/events";
import { useDiscardGuard, useSubmit } from "../../hooks/form";
import { api } from "../../utils/api";
import { newId } from "../../utils/newId";

/** Edits the event `id`, duplicates the event `copyOf`, or starts afresh, in the group `groupId` if given. */
export default function EventFormScreen({ navigation, route: { params = {} } }) {
    const { id, copyOf, groupId } = params;
    const details = useEventDetails(id ?? copyOf);
    const source = details.data;
    if ((id || copyOf) && !source) {
        return (
            <Screen scrolls header={<Header title={id ? "Edit event" : "New event"} />}>
                <Pending resource={details} />
            </Screen>
        );
    }
    const values = id
        ? valuesOf(source)
        : copyOf
          ? valuesForCopy(source, currentTime())
          : blankValues(groupId);
    return <EventForm event={id && source} defaultValues={values} navigation={navigation} />;
}

/** A retry gets the first try's event back, so whatever was retyped in between is sent after it. */
async function createOnce(details, clientId) {
    const event = await createEvent({ ...details, client_id: clientId });
    const retyped = editsTo(event, details);
    return Object.keys(retyped).length > 0 ? editEvent(event.id, retyped) : event;
}

function EventForm({ event, defaultValues, navigation }) {
    // Edits are judged against the event as it was opened, whatever others save meanwhile.
    const [opened] = useState(event);
    const [clientId] = useState(() => newId());
    const form = useForm({
        defaultValues,
        resolver: resolverFor(opened),
    });
    const { control } = form;
    const markSaved = useDiscardGuard(form);

    const [submit, isBusy] = useSubmit(form, async ({ invite_members, ...details }) => {
        const { id, group_id } = opened
            ? await editEvent(opened.id, editsTo(opened, details))
            : await createOnce(details, clientId);
        if (invite_members) await api.post("/invites", { target_type: "event", target_id: id, group_id });
        markSaved();
        navigation.popTo("Event", { id });
    });

    const footer = (
        <FormFooter
            control={control}
            label={opened ? "Save changes" : "Create event"}
            isBusy={isBusy}
            onPress={submit}
        >
            {opened && <EditPreview control={control} opened={opened} event={event} />}
        </FormFooter>
    );

    return (
        <Screen
            scrolls
            header={
                <Header eyebrow={opened?.title ?? "Turnout"} title={opened ? "Edit event" : "New event"} />
            }
            footer={footer}
            offlineNote="Offline. Saving needs a connection, and what you type is kept."
        >
            <FormField control={control} name="title" label="Title" onSubmitEditing={submit} />
            <WhenFields control={control} />
            <FormField control={control} name="location" label="Location" onSubmitEditing={submit} />
            <View className="flex-row gap-2.5">
                <FormField
                    control={control}
                    name="capacity"
                    label="Capacity"
                    placeholder="No limit"
                    inputMode="numeric"
                    className="flex-[5]"
                />
                <FormField
                    control={control}
                    name="fee_cents"
                    label="Fee"
                    placeholder="Free"
                    inputMode="decimal"
                    className="flex-[5]"
                />
                <FormField
                    control={control}
                    name="currency"
                    label="Currency"
                    autoCapitalize="characters"
                    autoCorrect={false}
                    className="flex-[4]"
                />
            </View>
            <VisibilityFields form={form} control={control} event={event} />
            <FormField
                control={control}
                name="description"
                label="Description"
                placeholder="What should people know?"
                multiline
            />
        </Screen>
    );
}
