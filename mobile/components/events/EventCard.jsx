import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { currentTime } from "../../../contract/time";
import { useSession } from "../../context/session";
import { Card } from "../Card";
import { Chip } from "../Chip";
import { needsAnswer } from "../rsvps/standing";
import { ShareBar } from "../ShareBar";
import { Text } from "../Text";
import { DateTile } from "./DateTile";
import { describeGoing, describeStart, describeWaiting, dotted } from "./wording";

const ANSWER_CHIPS = {
    going: { label: "Going", icon: "checkmark", tone: "going" },
    maybe: { label: "Maybe" },
    not_going: { label: "Not going" },
};

function chipFor(event, userId) {
    const { status, my_rsvp, host_id } = event;
    if (status === "cancelled") return { label: "Cancelled", tone: "danger" };
    if (my_rsvp?.status === "waitlist") return { label: `Waitlist #${my_rsvp.position}`, tone: "waiting" };
    if (my_rsvp) return ANSWER_CHIPS[my_rsvp.status];
    if (host_id === userId) return { label: status === "ended" ? "Hosted" : "Hosting", tone: "accent" };
    return needsAnswer(event, userId, currentTime()) && { label: "Answer", tone: "accent" };
}

/** Where this person stands with the event. Nothing for one that they have only come across. */
export function StandingChip({ event }) {
    const userId = useSession((session) => session.userId);
    const chip = chipFor(event, userId);
    return chip ? <Chip {...chip} /> : null;
}

export function EventCard({ event }) {
    const navigation = useNavigation();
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
                    {event.status === "scheduled" && event.changes.length > 0 && (
                        <Text variant="small" tone="waiting">
                            New {event.changes.map(({ detail }) => detail).join(", new ")}
                        </Text>
                    )}
                </View>
            </View>
            {event.capacity !== null && event.status === "scheduled" && (
                <ShareBar part={event.counts.going} whole={event.capacity} />
            )}
            <View className="flex-row flex-wrap items-center justify-between gap-2">
                <Text variant="small" tone="muted">
                    {dotted(describeGoing(event), describeWaiting(event))}
                </Text>
                <StandingChip event={event} />
            </View>
        </Card>
    );
}
