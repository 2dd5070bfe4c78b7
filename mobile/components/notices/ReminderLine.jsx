import { View } from "react-native";
import { EXPECTED } from "../../../contract/rsvps";
import { inZone } from "../../../contract/time";
import { usePreferences, useReminderPlan } from "../../hooks/notices";
import { useNotificationPermission } from "../../hooks/notificationPermission";
import { daysFromToday, describeDay } from "../../utils/dates";
import { Row } from "../Row";
import { PermissionHint } from "./PermissionHint";

/** Says when I will be reminded, in the event's zone like its other times. */
export function ReminderLine({ event }) {
    const isExpected = event.status === "scheduled" && EXPECTED.includes(event.my_rsvp?.status);
    return isExpected ? <MyReminders event={event} /> : null;
}

function MyReminders({ event }) {
    const plan = useReminderPlan(event.id).data?.items;
    const preferences = usePreferences().data;
    const permissionState = useNotificationPermission();
    if (!plan) return null;

    if (plan.length === 0) {
        const isSwitchedOff = preferences?.reminder_1h === false;
        return (
            isSwitchedOff && (
                <Row icon="alarm-outline" title="No reminder to come" note="Switch reminders on in Profile" />
            )
        );
    }
    const times = plan.map(({ at }) => describeTime(at, event.tz)).join(" and ");
    return (
        <View className="gap-2">
            <Row
                icon="alarm-outline"
                title={`${plan.length > 1 ? "Reminders" : "Reminder"} ${times}`}
                note={permissionState === "denied" && "Notifications are off on this device"}
            />
            {permissionState === "askable" && <PermissionHint />}
        </View>
    );
}

/** "today at 18:00", "Thu 4 Mar at 19:00" */
function describeTime(time, zone) {
    const moment = inZone(time, zone);
    const day = daysFromToday(time, zone) <= 1 ? describeDay(time, zone) : moment.toFormat("ccc d LLL");
    return `${day} at ${moment.toFormat("HH:mm")}`;
}
