import Ionicons from "@expo/vector-icons/Ionicons";
import { useColors } from "../hooks/colors";

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = "ink", color }) {
    const colors = useColors();
    return <Ionicons name={name} size={size} color={color ?? colors[tone]} aria-hidden />;
}
