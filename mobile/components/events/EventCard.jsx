import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Card } from "../Card";
import { Chip } from "../Chip";
import { ShareBar } from "../ShareBar";
import { Text } from "../Text";
import { DateTile } from "./DateTile";
import { describeGoing, describeStart, describeWaiting, dotted } from "./wording";

const ANSWER_CHIPS = {
    going: { label: "Going", icon: "checkmark", tone: "going" },
    maybe: { label: "Maybe" },
    not_going: { label: "Not going" },
};

function chipFor({ status, my_rsvp, can_manage, has_joined }) {
    if (status === "cancelled") return { label: "Cancelled", tone: "danger" };
    if (my_rsvp?.status === "waitlist") return { label: `Waitlist #${my_rsvp.position}`, tone: "waiting" };
    if (my_rsvp) return ANSWER_CHIPS[my_rsvp.status];
    if (can_manage) return { label: "Hosting", tone: "accent" };
    return has_joined && status === "scheduled" && { label: "Answer", tone: "accent" };
}

export function EventCard({ event }) {
    const navigation = useNavigation();
    const chip = chipFor(event);
    return (
        <Card className="gap-2.5" onPress={() => navigation.navigate("Event", { id: event.id })}>
            <View className="flex-row items-center gap-2.5">
                <DateTile time={event.starts_at} zone={event.tz} />
                <View className="flex-1">
                    <Text variant="heading" numberOfLines={2}>
                        {event.title}
                    </Text>
                    <Text variant="small" tone="muted" numberOfLines={2}>
                        {dotted(describeStart(event), event.location)}
                    </Text>
                </View>
            </View>
            {event.capacity !== null && event.status === "scheduled" && (
                <ShareBar part={event.counts.going} whole={event.capacity} />
            )}
            <View className="flex-row flex-wrap items-center justify-between gap-2">
                <Text variant="small" tone="muted">
                    {dotted(describeGoing(event), describeWaiting(event))}
                </Text>
                {chip && <Chip {...chip} />}
            </View>
        </Card>
    );
}
