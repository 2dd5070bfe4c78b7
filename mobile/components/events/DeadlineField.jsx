import { useState } from "react";
import { View } from "react-native";
import { DateTimeField } from "../DateTimeField";
import { ToggleRow } from "../Row";

/** An optional deadline for answers. Switched on, it begins as `suggested`. */
export function DeadlineField({ value, onChange, suggested, error }) {
    const [isOn, setOn] = useState(Boolean(value));
    function toggle(next) {
        setOn(next);
        onChange(next ? suggested : "");
    }
    return (
        <View className="gap-1.5">
            <ToggleRow title="Deadline for answers" value={isOn} onChange={toggle} />
            {isOn && (
                <DateTimeField
                    label="Answer by"
                    value={value}
                    onChange={onChange}
                    error={error}
                    hint="After that, people can only say Not going. The waitlist still moves."
                />
            )}
        </View>
    );
}
