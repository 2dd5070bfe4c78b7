import { View } from "react-native";
import { describeAmount } from "../../../contract/money";
import { counted } from "../../../contract/words";
import { useFirstGoing } from "../../hooks/attendees";
import { Card } from "../Card";
import { Row } from "../Row";
import { Text } from "../Text";

export function AttendeeTotals({ event, onShowNotGoing }) {
    const { counts, capacity, currency } = event;
    const { paid_total_cents, checked_in_total, paid_not_going_total } = useFirstGoing(event).data ?? {};
    return (
        <>
            <Card className="flex-row flex-wrap justify-around gap-x-4 gap-y-2">
                <Total
                    label="Going"
                    value={capacity === null ? counts.going : `${counts.going}/${capacity}`}
                />
                <Total
                    label="Paid"
                    value={
                        paid_total_cents === undefined
                            ? undefined
                            : describeAmount(paid_total_cents, currency)
                    }
                />
                <Total label="Checked in" value={checked_in_total} />
            </Card>
            {paid_not_going_total > 0 && (
                <Row
                    icon="alert-circle-outline"
                    tone="waiting"
                    title={`${counted(paid_not_going_total, "person", "people")} paid, not going`}
                    onPress={onShowNotGoing}
                />
            )}
        </>
    );
}

function Total({ label, value = "–" }) {
    return (
        <View accessible role="group" aria-label={`${label}: ${value}`} className="items-center">
            <Text variant="title" style={{ fontSize: 20, lineHeight: 26 }}>
                {value}
            </Text>
            <Text variant="chip" tone="muted">
                {label}
            </Text>
        </View>
    );
}
