import { Pressable } from "react-native";

/** Anything that can be tapped. It always has a role, and shows that it was pressed. */
export function Tap({ role = "button", label, onPress, className = "", ...props }) {
    return (
        <Pressable
            role={role}
            aria-label={label}
            onPress={() => onPress()}
            className={`active:opacity-70 ${props.disabled ? "opacity-50" : ""} ${className}`}
            {...props}
        />
    );
}
