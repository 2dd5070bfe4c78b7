import { View } from "react-native";
import { Tap } from "./Tap";

/** With `onPress` the whole card is a button, named by its text unless it has a `label`. */
export function Card({ isHighlighted, onPress, className = "", ...props }) {
    const surface = isHighlighted ? "border-fill/30 bg-fill/5" : "border-line bg-card";
    const classes = `rounded-3xl border p-4 ${surface} ${className}`;
    return onPress ? (
        <Tap onPress={onPress} className={classes} {...props} />
    ) : (
        <View className={classes} {...props} />
    );
}
