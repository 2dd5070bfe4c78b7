import { View } from "react-native";
import { describeAmount } from "../../../contract/money";
import { describeMoment, describeSpan, zoneCity } from "../../../contract/time";
import { describeDay, deviceZone, isAheadOrBehind } from "../../utils/dates";
import { Row } from "../Row";
import { Text } from "../Text";
import { dotted } from "./wording";

const viewersTime = (time, zone) =>
    isAheadOrBehind(time, zone) && `${describeMoment(time, deviceZone())} your time`;

/** What a detail was when this person answered, if it has changed since. */
function describeChange(detail, { changes }) {
    const change = changes.find((each) => each.detail === detail);
    return change && `Changed ${describeDay(change.at)}, was ${change.was}`;
}

export function ChangeMark({ event, detail, className }) {
    const change = describeChange(detail, event);
    if (!change) return null;
    return (
        <Text variant="small" tone="waiting" className={className}>
            {change}
        </Text>
    );
}

/** When, where, how much and who hosts. */
export function EventFacts({ event }) {
    const { starts_at, tz, location, rsvp_closes_at, fee_cents, currency, host_name, my_rsvp } = event;
    const paid = my_rsvp?.paid && `You have paid ${describeAmount(my_rsvp.paid_cents, currency)}`;
    return (
        <View className="gap-1">
            <Row
                icon="time-outline"
                title={describeSpan(event)}
                note={dotted(`${zoneCity(tz)} time`, viewersTime(starts_at, tz), describeDay(starts_at))}
            />
            <ChangeMark event={event} detail="time" className="-mt-2 pl-[52px]" />
            {Boolean(location || describeChange("location", event)) && (
                <Row
                    icon="location-outline"
                    title={location || "No location"}
                    note={describeChange("location", event)}
                    noteTone="waiting"
                />
            )}
            {rsvp_closes_at && event.status === "scheduled" && (
                <Row
                    icon="alarm-outline"
                    title={`Answer by ${describeMoment(rsvp_closes_at, tz)}`}
                    note={viewersTime(rsvp_closes_at, tz)}
                />
            )}
            {(fee_cents > 0 || my_rsvp?.paid_cents > 0) && (
                <Row
                    icon="cash-outline"
                    title={fee_cents > 0 ? describeAmount(fee_cents, currency) : "No set fee"}
                    note={paid || "Pay the organizer directly"}
                    noteTone={paid ? "going" : "muted"}
                />
            )}
            {host_name && <Row icon="person-outline" title={host_name} note="Host" />}
        </View>
    );
}
