import { DateTime } from "luxon";

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Times are ISO strings in UTC everywhere: in the database, the rules and the API. */
export const currentTime = () => new Date().toISOString();

export const shifted = (time, milliseconds) => new Date(Date.parse(time) + milliseconds).toISOString();

export const inZone = (time, zone) => DateTime.fromISO(time, { zone, locale: "en-GB" });

/** "Europe/London" is "London". */
export const zoneCity = (zone) => zone.split("/").pop().replaceAll("_", " ");

/** "Fri 5 March, 19:00", with the year when it is not this one. */
export function describeMoment(time, zone) {
    const moment = inZone(time, zone);
    const isThisYear = moment.year === inZone(currentTime(), zone).year;
    return moment.toFormat(isThisYear ? "ccc d LLLL, HH:mm" : "ccc d LLLL yyyy, HH:mm");
}

/** "Fri 5 March, 19:00–20:00", or both dates when it runs past midnight. */
export function describeSpan({ starts_at, ends_at, tz }) {
    const end = inZone(ends_at, tz);
    const start = describeMoment(starts_at, tz);
    return end.hasSame(inZone(starts_at, tz), "day")
        ? `${start}–${end.toFormat("HH:mm")}`
        : `${start} – ${describeMoment(ends_at, tz)}`;
}

const WALL_CLOCK = "yyyy-LL-dd'T'HH:mm";

/** What a clock in the zone reads at that time, as "2027-03-05T19:00". */
export const toWallClock = (time, zone) => inZone(time, zone).toFormat(WALL_CLOCK);

/** The time at which the zone's clocks read `wallClock`, as `{ time }` or `{ problem }`. */
export function fromWallClock(wallClock, zone) {
    const moment = DateTime.fromFormat(wallClock, WALL_CLOCK, { zone });
    if (!moment.isValid) return { problem: "Enter a date and a time." };
    if (moment.toFormat(WALL_CLOCK) !== wallClock) {
        const skipped = wallClock.slice(-5);
        return { problem: `There is no ${skipped} in ${zoneCity(zone)} that day: the clocks go forward.` };
    }
    return { time: moment.toUTC().toISO() };
}
