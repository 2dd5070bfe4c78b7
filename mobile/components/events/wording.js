import { inZone, zoneCity } from "../../../contract/time";
import { isAheadOrBehind } from "../../utils/dates";

/** "10 of 10 going", or "12 going" with no capacity. */
export const describeGoing = ({ counts, capacity }) =>
    capacity === null ? `${counts.going} going` : `${counts.going} of ${capacity} going`;

export const describeWaiting = ({ counts }) => counts.waitlist > 0 && `${counts.waitlist} waiting`;

/** "Fri 19:00", naming the zone when the viewer's clocks differ. */
export function describeStart({ starts_at, tz }) {
    const start = inZone(starts_at, tz).toFormat("ccc HH:mm");
    return isAheadOrBehind(starts_at, tz) ? `${start} ${zoneCity(tz)} time` : start;
}

export const monthOf = ({ starts_at, tz }) => inZone(starts_at, tz).toFormat("LLLL yyyy");

export const dotted = (...parts) => parts.filter(Boolean).join(" · ");
