import { useState } from "react";
import { Pressable, View } from "react-native";
import { confirm } from "../../context/dialog";
import { dropUnsent, setRefusal } from "../../context/outbox";
import { useAction } from "../../hooks/action";
import { deleteMessage } from "../../hooks/chat";
import { TextButton } from "../Button";
import { FieldError } from "../Field";
import { Icon } from "../Icon";
import { Tap } from "../Tap";
import { Text } from "../Text";
import { Bubble } from "./Bubble";

/** One of `toRows`: a bubble, with whatever stands above it. */
export function MessageRow({ row: { message, day, isFirstNew, startsRun, isMine }, thread }) {
    const [isChosen, setChosen] = useState(false);
    const canDelete = Boolean(message.id) && !message.deleted && (isMine || thread.can_moderate);
    return (
        <View className={`px-4 ${startsRun ? "pt-2.5" : "pt-1"}`}>
            {day && (
                <Text variant="label" tone="muted" className="pb-2.5 pt-1 text-center">
                    {day}
                </Text>
            )}
            {isFirstNew && <NewMessagesMarker />}
            <View className={`items-center ${isMine ? "flex-row-reverse" : "flex-row"}`}>
                {/* Only a shortcut for fingers: keyboards and screen readers reach the button itself. */}
                <Pressable
                    accessible={false}
                    tabIndex={-1}
                    onPress={() => setChosen(!isChosen)}
                    className="max-w-[85%] shrink"
                >
                    <Bubble
                        message={message}
                        isMine={isMine}
                        showsName={startsRun && !isMine && thread.kind !== "direct"}
                    />
                </Pressable>
                {canDelete && <DeleteButton message={message} isShown={isChosen} show={setChosen} />}
            </View>
            {message.refusal && <Refused message={message} />}
        </View>
    );
}

function NewMessagesMarker() {
    return (
        <View className="flex-row items-center gap-2.5 pb-2.5">
            <View className="h-px flex-1 bg-accent" />
            <Text variant="eyebrow" tone="accent">
                New messages
            </Text>
            <View className="h-px flex-1 bg-accent" />
        </View>
    );
}

const DELETE_QUESTION = {
    title: "Delete this message?",
    message: "It is removed for everyone.",
    confirmLabel: "Delete",
    icon: "trash-outline",
    tone: "danger",
};

function DeleteButton({ message, isShown, show }) {
    const [remove] = useAction(async () => (await confirm(DELETE_QUESTION)) && deleteMessage(message));
    return (
        <Tap
            label={`Delete the message from ${message.sender_name}`}
            onPress={remove}
            onFocus={() => show(true)}
            onBlur={() => show(false)}
            onHoverIn={() => show(true)}
            onHoverOut={() => show(false)}
            className="size-11 items-center justify-center"
        >
            {isShown && <Icon name="trash-outline" tone="danger" />}
        </Tap>
    );
}

function Refused({ message: { client_id, refusal } }) {
    return (
        <View className="w-[85%] self-end pt-1.5">
            <FieldError message={refusal} />
            <View className="flex-row justify-end gap-5">
                <TextButton label="Discard" tone="danger" onPress={() => dropUnsent(client_id)} />
                <TextButton label="Send again" onPress={() => setRefusal(client_id, undefined)} />
            </View>
        </View>
    );
}
