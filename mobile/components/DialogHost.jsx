import { useEffect, useId } from "react";
import { ScrollView, View } from "react-native";
import { useDialog } from "../context/dialog";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Overlay } from "./Overlay";
import { Text } from "./Text";
import { useTint } from "./tints";

/** Shows the question that `confirm` asks, if this is the topmost host. */
export function DialogHost({ isInline }) {
    const id = useId();
    const question = useDialog((dialog) => (dialog.hosts.at(-1) === id ? dialog.question : null));
    useEffect(() => {
        useDialog.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
        return () => useDialog.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
    }, [id]);
    return question && <Dialog {...question} isInline={isInline} />;
}

function Dialog({
    title,
    message,
    confirmLabel,
    cancelLabel = "Cancel",
    icon = "alert-circle-outline",
    tone = "accent",
    settle,
    isInline,
}) {
    const { surface, color } = useTint(tone);
    return (
        <Overlay
            isInline={isInline}
            label={title}
            onClose={() => settle(false)}
            className="items-center justify-center p-6"
        >
            <ScrollView
                keyboardShouldPersistTaps="handled"
                className="w-full max-w-sm grow-0 rounded-[30px] border border-line bg-page"
                contentContainerClassName="items-center gap-3 p-5"
            >
                <View className={`size-16 items-center justify-center rounded-full border ${surface}`}>
                    <Icon name={icon} size={30} color={color} />
                </View>
                <Text role="heading" aria-level={2} variant="heading" className="max-w-full text-center">
                    {title}
                </Text>
                <Text variant="small" tone="muted" className="max-w-full text-center">
                    {message}
                </Text>
                <View className="mt-2 w-full flex-row flex-wrap gap-2.5">
                    {cancelLabel && (
                        <Button
                            label={cancelLabel}
                            kind="outline"
                            className="grow"
                            onPress={() => settle(false)}
                        />
                    )}
                    <Button
                        label={confirmLabel}
                        kind={tone === "accent" ? "primary" : tone}
                        className="grow"
                        onPress={() => settle(true)}
                    />
                </View>
            </ScrollView>
        </Overlay>
    );
}
