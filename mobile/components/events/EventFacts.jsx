import { View } from "react-native";
import { describeAmount } from "../../../contract/money";
import { describeMoment, describeSpan, zoneCity } from "../../../contract/time";
import { describeDay, deviceZone, isAheadOrBehind } from "../../utils/dates";
import { Row } from "../Row";
import { dotted } from "./wording";

/** When, where, how much and who hosts. */
export function EventFacts({ event }) {
    const { starts_at, tz, location, fee_cents, currency, host_name } = event;
    const viewersTime =
        isAheadOrBehind(starts_at, tz) && `${describeMoment(starts_at, deviceZone())} your time`;
    return (
        <View className="gap-1">
            <Row
                icon="time-outline"
                title={describeSpan(event)}
                note={dotted(`${zoneCity(tz)} time`, viewersTime, describeDay(starts_at))}
            />
            {Boolean(location) && <Row icon="location-outline" title={location} />}
            {fee_cents > 0 && (
                <Row
                    icon="cash-outline"
                    title={describeAmount(fee_cents, currency)}
                    note="Pay the organizer directly"
                />
            )}
            {host_name && <Row icon="person-outline" title={host_name} note="Host" />}
        </View>
    );
}
