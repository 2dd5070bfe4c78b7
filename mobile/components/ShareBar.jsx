import { View } from "react-native";

/** How full an event is, or an option's share of a poll. The text beside it gives the numbers. */
export function ShareBar({ part, whole }) {
    const percent = whole > 0 ? Math.min(100, (100 * part) / whole) : 0;
    return (
        <View aria-hidden className="h-2 overflow-hidden rounded-full bg-line">
            <View className="h-full bg-fill" style={{ width: `${percent}%` }} />
        </View>
    );
}
