// The package's newer calls are missing from Expo Go.
import * as Calendar from "expo-calendar/legacy";
import { Platform } from "react-native";
import { DAY, shifted } from "../../contract/time";
import { serverUrl } from "./serverUrl";

/** How far from the event's start an earlier entry for it is looked for. */
const REACH = 366 * DAY;

/** Resolves to "added", "updated", "denied" or "no_calendar". */
export async function addToCalendar(event) {
    if (!(await Calendar.requestCalendarPermissionsAsync()).granted) return "denied";
    const calendars = (await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT)).filter(isUsable);
    if (calendars.length === 0) return "no_calendar";

    // The entry is known by this line and not by a stored id, so it is also found from another phone.
    const mark = `Added from Turnout: ${serverUrl()}/events/${event.id}`;
    const details = {
        title: event.title,
        location: event.location,
        notes: `${event.description}\n\n${mark}`.trim(),
        startDate: new Date(event.starts_at),
        endDate: new Date(event.ends_at),
        timeZone: event.tz,
    };
    const nearby = await Calendar.getEventsAsync(
        calendars.map(({ id }) => id),
        new Date(shifted(event.starts_at, -REACH)),
        new Date(shifted(event.starts_at, REACH)),
    );
    const earlier = nearby.find(({ notes }) => notes?.includes(mark));
    if (earlier) {
        // An update drops the alerts that it is not given, and the person may have set their own.
        await Calendar.updateEventAsync(earlier.id, { ...details, alarms: earlier.alarms });
        return "updated";
    }
    await Calendar.createEventAsync((await usualCalendar(calendars)).id, details);
    return "added";
}

// Only Android has hidden calendars, and it does not list their entries.
const isUsable = ({ allowsModifications, isVisible = true }) => allowsModifications && isVisible;

const usualCalendar = async (calendars) =>
    Platform.OS === "ios"
        ? Calendar.getDefaultCalendarAsync()
        : (calendars.find(({ isPrimary }) => isPrimary) ?? calendars[0]);
