import { useController } from "react-hook-form";
import { View } from "react-native";
import * as z from "zod";
import { instant } from "../../contract/fields";
import { fromWallClock, toWallClock } from "../../contract/time";
import { deviceZone } from "../utils/dates";
import { TextButton } from "./Button";
import { DateTimeField } from "./DateTimeField";

/** What the field holds for a time or null. */
export const toOptionalTime = (time) => (time ? toWallClock(time, deviceZone()) : "");

/** The field's schema, which gives back a time or null. */
export const optionalTime = z
    .string()
    .transform((wallClock, context) => {
        if (!wallClock) return null;
        const { time, problem } = fromWallClock(wallClock, deviceZone());
        if (problem) context.addIssue(problem);
        return time;
    })
    .pipe(instant.nullable());

/** A react-hook-form's time on this device's clock, which can be left out or taken away again. */
export function OptionalTimeField({ control, name, clearLabel, ...props }) {
    const { field, fieldState } = useController({ control, name });
    return (
        <View>
            <DateTimeField
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
                {...props}
            />
            {Boolean(field.value) && (
                <TextButton label={clearLabel} className="self-start" onPress={() => field.onChange("")} />
            )}
        </View>
    );
}
