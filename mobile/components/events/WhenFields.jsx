import { useRef } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { DateTimeField } from "../DateTimeField";
import { FieldError } from "../Field";
import { DeadlineField } from "./DeadlineField";
import { following } from "./eventForm";
import { TimeZoneField } from "./TimeZoneField";

/** The start, the end and the deadline that follow it, and their zone. */
export function WhenFields({ control }) {
    const start = useController({ control, name: "starts_at" });
    const end = useController({ control, name: "ends_at" });
    const deadline = useController({ control, name: "rsvp_closes_at" });
    const zone = useController({ control, name: "tz" });
    // A browser's input is empty while a part of it is being retyped.
    const lastWholeStart = useRef(start.field.value);

    function moveStart(wallClock) {
        start.field.onChange(wallClock);
        if (!wallClock) return;
        for (const { field } of [end, deadline])
            field.onChange(following(field.value, lastWholeStart.current, wallClock));
        lastWholeStart.current = wallClock;
    }

    return (
        <>
            <View className="gap-1.5">
                <View className="flex-row gap-2.5">
                    <DateTimeField
                        label="Starts"
                        value={start.field.value}
                        onChange={moveStart}
                        error={start.fieldState.invalid}
                        className="flex-1"
                    />
                    <DateTimeField
                        label="Ends"
                        value={end.field.value}
                        onChange={end.field.onChange}
                        error={end.fieldState.invalid}
                        className="flex-1"
                    />
                </View>
                <FieldError message={start.fieldState.error?.message} />
                <FieldError message={end.fieldState.error?.message} />
            </View>
            <TimeZoneField
                value={zone.field.value}
                onChange={zone.field.onChange}
                error={zone.fieldState.error?.message}
            />
            <DeadlineField
                value={deadline.field.value}
                onChange={deadline.field.onChange}
                suggested={start.field.value}
                error={deadline.fieldState.error?.message}
            />
        </>
    );
}
