import { View } from "react-native";
import { Text } from "./Text";

/** An unread count. Its control's label says the number too. */
export function Badge({ count }) {
    if (!count) return null;
    return (
        <View
            aria-hidden
            className="min-h-5 min-w-5 items-center justify-center rounded-full bg-solid-danger px-1"
        >
            <Text variant="chip" tone="white" maxFontSizeMultiplier={1.3}>
                {count > 99 ? "99+" : count}
            </Text>
        </View>
    );
}
