import { View } from "react-native";
import { ExportButton } from "../../components/export/ExportButton";
import { Header } from "../../components/Header";
import { AttendeeList } from "../../components/rsvps/AttendeeList";
import { NudgeButton } from "../../components/rsvps/NudgeButton";
import { Footer, Screen } from "../../components/Screen";
import { Empty, Pending } from "../../components/States";
import { useEventDetails } from "../../hooks/events";

export default function AttendeesScreen({ route: { params } }) {
    const details = useEventDetails(params.id);
    const event = details.data;
    const header = <Header eyebrow={event?.title} title="Attendees" />;
    if (!event?.has_joined) {
        return (
            <Screen scrolls header={header}>
                {event ? (
                    <Empty icon="lock-closed-outline" title="Join to see who is coming" />
                ) : (
                    <Pending resource={details} />
                )}
            </Screen>
        );
    }

    const footer = event.can_manage && (
        <Footer>
            <View className="flex-row flex-wrap gap-2.5">
                <NudgeButton event={event} className="grow" />
                <ExportButton event={event} className="grow" />
            </View>
        </Footer>
    );
    return (
        <Screen header={header} footer={footer}>
            <AttendeeList event={event} />
        </Screen>
    );
}
