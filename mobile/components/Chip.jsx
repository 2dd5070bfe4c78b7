import { View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { useTint } from "./tints";

export function Chip({ label, icon, tone = "muted" }) {
    const { surface, color } = useTint(tone);
    return (
        <View className={`flex-row items-center gap-1 rounded-full border px-2.5 py-1 ${surface}`}>
            {icon && <Icon name={icon} size={13} color={color} />}
            <Text variant="chip" style={{ color }}>
                {label}
            </Text>
        </View>
    );
}

export function VisibilityChip({ visibility }) {
    return visibility === "open" ? (
        <Chip label="Open" icon="earth" />
    ) : (
        <Chip label="Private" icon="lock-closed" />
    );
}
