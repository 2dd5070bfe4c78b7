import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { AVATAR_FILLS } from "../../theme";
import { RemoteImage } from "../RemoteImage";

const GRADIENT = { colors: AVATAR_FILLS.slice(0, 2), start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** A group's picture, or a gradient in its place. Children lie over it. */
export function Cover({ url, className = "", children }) {
    return (
        <View className={`h-40 overflow-hidden ${className}`}>
            <LinearGradient {...GRADIENT} style={StyleSheet.absoluteFill} />
            {url && <RemoteImage url={url} />}
            {children}
        </View>
    );
}
