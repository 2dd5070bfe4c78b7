import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Platform } from "react-native";
import { currentTime, toWallClock } from "../../contract/time";
import { describeWallClock, deviceZone } from "../utils/dates";
import { Button } from "./Button";
import { PickerField } from "./Field";
import { Sheet } from "./Sheet";

// The pickers run in UTC, where every clock reading exists, so the phone's own zone cannot shift one.
const toPickerDate = (wallClock) => new Date(`${wallClock}:00Z`);
const fromPickerDate = (date) => date.toISOString().slice(0, 16);

/** `value` is a clock reading with no zone, such as "2027-03-12T19:00", or "" for none. */
export function DateTimeField({ label, value, onChange, placeholder = "Choose", ...props }) {
    const [isOpen, setOpen] = useState(false);
    const shown = toPickerDate(value || toWallClock(currentTime(), deviceZone()));

    function openOnAndroid() {
        const ask = (mode, date, then) =>
            DateTimePickerAndroid.open({
                mode,
                value: date,
                timeZoneName: "UTC",
                onValueChange: (_, picked) => then(picked),
            });
        ask("date", shown, (day) => ask("time", day, (moment) => onChange(fromPickerDate(moment))));
    }

    return (
        <>
            <PickerField
                label={label}
                value={value && describeWallClock(value)}
                placeholder={placeholder}
                onPress={Platform.OS === "android" ? openOnAndroid : () => setOpen(true)}
                {...props}
            />
            <Sheet title={label} isOpen={isOpen} onClose={() => setOpen(false)}>
                <DateTimePicker
                    testID="date-time-picker"
                    mode="datetime"
                    display="inline"
                    timeZoneName="UTC"
                    value={shown}
                    onValueChange={(_, date) => onChange(fromPickerDate(date))}
                />
                <Button
                    label="Done"
                    onPress={() => {
                        onChange(fromPickerDate(shown));
                        setOpen(false);
                    }}
                />
            </Sheet>
        </>
    );
}
