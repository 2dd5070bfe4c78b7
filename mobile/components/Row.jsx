import { View } from "react-native";
import { haptics } from "../utils/haptics";
import { Icon } from "./Icon";
import { Tap } from "./Tap";
import { Text } from "./Text";
import { useTint } from "./tints";

export function IconTile({ icon, tone = "accent" }) {
    const { surface, color } = useTint(tone);
    return (
        <View className={`size-10 items-center justify-center rounded-xl ${surface}`}>
            <Icon name={icon} color={color} />
        </View>
    );
}

/** A title over a note, after an `icon` or any `before`. Children follow it. With `onPress` it is a button. */
export function Row({ icon, before, title, note, noteTone = "muted", tone, onPress, children, ...props }) {
    const Frame = onPress ? Tap : View;
    return (
        <Frame onPress={onPress} className="min-h-12 flex-row items-center gap-3 py-1" {...props}>
            {icon ? <IconTile icon={icon} tone={tone} /> : before}
            <View className="flex-1">
                <Text variant="strong" tone={tone}>
                    {title}
                </Text>
                {Boolean(note) && (
                    <Text variant="small" tone={noteTone}>
                        {note}
                    </Text>
                )}
            </View>
            {children}
        </Frame>
    );
}

/** The whole row is the switch, so it is an easy target. */
export function ToggleRow({ title, value, onChange, ...props }) {
    const toggle = () => {
        haptics.tap();
        onChange(!value);
    };
    return (
        <Row title={title} role="switch" label={title} aria-checked={value} onPress={toggle} {...props}>
            <View
                className={`h-7 w-12 justify-center rounded-full px-0.5 ${value ? "items-end bg-fill" : "items-start bg-muted/60"}`}
            >
                <View className="size-6 rounded-full bg-white" />
            </View>
        </Row>
    );
}

export function SectionLabel({ children, className = "" }) {
    return (
        <Text role="heading" aria-level={2} variant="label" tone="muted" className={className}>
            {children}
        </Text>
    );
}
