import { View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { useTint } from "./tints";

/** A tinted message. Children, such as a button, go under it. */
export function Banner({ message, tone = "waiting", icon = "alert-circle-outline", children }) {
    const { surface, color } = useTint(tone);
    return (
        <View
            role={tone === "danger" ? "alert" : "status"}
            className={`gap-3 rounded-2xl border p-3 ${surface}`}
        >
            <View className="flex-row items-center gap-2.5">
                <Icon name={icon} color={color} />
                <Text variant="small" className="flex-1" style={{ color }}>
                    {message}
                </Text>
            </View>
            {children}
        </View>
    );
}
