import { ActivityIndicator, View } from "react-native";
import { useColors } from "../hooks/colors";
import { Badge } from "./Badge";
import { Icon } from "./Icon";
import { Tap } from "./Tap";
import { Text } from "./Text";

const KINDS = {
    primary: ["border-fill bg-fill", "white"],
    outline: ["border-line bg-page", "ink"],
    going: ["border-solid-going bg-solid-going", "white"],
    waiting: ["border-solid-waiting bg-solid-waiting", "white"],
    muted: ["border-solid-muted bg-solid-muted", "white"],
    danger: ["border-solid-danger bg-solid-danger", "white"],
    dangerOutline: ["border-danger/30 bg-page", "danger"],
};

const SIZES = {
    large: ["min-h-14", "button"],
    medium: ["min-h-[52px]", "button"],
    small: ["min-h-11", "chip"],
};

export function Button({ label, kind = "primary", size = "medium", icon, isBusy, className = "", ...props }) {
    const colors = useColors();
    const [surface, tone] = KINDS[kind];
    const [height, variant] = SIZES[size];
    return (
        <Tap
            label={label}
            aria-busy={isBusy}
            className={`flex-row items-center justify-center gap-2 rounded-2xl border px-3 py-2 ${height} ${surface} ${className}`}
            {...props}
        >
            {isBusy ? (
                <ActivityIndicator color={colors[tone]} aria-hidden />
            ) : (
                icon && <Icon name={icon} size={18} tone={tone} />
            )}
            <Text variant={variant} tone={tone} className="shrink text-center">
                {label}
            </Text>
        </Tap>
    );
}

/** A bordered tile with an icon, as for Back and the bell. */
export function IconButton({ label, icon, tone = "accent", count = 0, ...props }) {
    return (
        <Tap
            label={count > 0 ? `${label}, ${count} unread` : label}
            className="size-11 items-center justify-center rounded-[14px] border border-line bg-card"
            {...props}
        >
            <Icon name={icon} size={22} tone={tone} />
            <View className="absolute -right-1.5 -top-1.5">
                <Badge count={count} />
            </View>
        </Tap>
    );
}

export function TextButton({ label, tone = "accent", className = "", ...props }) {
    return (
        <Tap
            label={label}
            className={`min-h-11 min-w-11 items-center justify-center ${className}`}
            {...props}
        >
            <Text variant="strong" tone={tone} className="text-center">
                {label}
            </Text>
        </Tap>
    );
}
