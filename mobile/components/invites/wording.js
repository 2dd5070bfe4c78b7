import { describeMoment, inZone, zoneCity } from "../../../contract/time";
import { counted } from "../../../contract/words";
import { deviceZone, isAheadOrBehind } from "../../utils/dates";
import { dotted } from "../events/wording";

/** "Fri 5 March, 19:00 · invited by Ann", naming the zone when the viewer's clocks differ. */
export function describeInvite({ starts_at, tz, inviter_name }) {
    if (!starts_at) return `Group · invited by ${inviter_name}`;
    const zone = isAheadOrBehind(starts_at, tz) ? ` ${zoneCity(tz)} time` : "";
    return dotted(describeMoment(starts_at, tz) + zone, `invited by ${inviter_name}`);
}

export const lastDayOf = ({ expires_at }) => inZone(expires_at, deviceZone()).toFormat("d LLLL");

export function describeInvited({ invited, skipped }) {
    if (invited === 0) return "Nobody new to invite";
    const sent = `${counted(invited, "person", "people")} invited`;
    return skipped > 0 ? `${sent}. ${skipped} needed no new invite` : sent;
}
