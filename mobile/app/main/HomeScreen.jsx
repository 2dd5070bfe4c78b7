import { currentTime, inZone } from "../../../contract/time";
import { View } from "react-native";
import { Button, IconButton } from "../../components/Button";
import { EventCard } from "../../components/events/EventCard";
import { GroupStrip } from "../../components/groups/GroupStrip";
import { Header } from "../../components/Header";
import { PendingInvites } from "../../components/invites/PendingInvites";
import { List } from "../../components/List";
import { SectionLabel } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { Empty } from "../../components/States";
import { useHome } from "../../hooks/home";
import { daysFromToday, deviceZone } from "../../utils/dates";

function periodOf({ starts_at, tz }) {
    const days = daysFromToday(starts_at, tz);
    if (days <= 1) return days === 1 ? "Tomorrow" : "Today";
    return days < 7 ? "Next few days" : inZone(starts_at, tz).toFormat("LLLL yyyy");
}

export default function HomeScreen({ navigation }) {
    const home = useHome();
    const { events, groups = [], invites = [], unread } = home.data ?? {};
    const today = inZone(currentTime(), deviceZone()).toFormat("cccc d LLLL");

    const header = (
        <Header hasBack={false} eyebrow={today} title="Coming" accent="up">
            <IconButton
                label="Notifications"
                icon="notifications-outline"
                count={unread?.notices}
                onPress={() => navigation.navigate("Notifications")}
            />
        </Header>
    );
    const empty = (
        <Empty
            icon="calendar-outline"
            title="Nothing planned yet"
            message="Start something, or see what is open."
        >
            <Button label="Create event" onPress={() => navigation.navigate("EventForm")} />
            <Button label="Create group" kind="outline" onPress={() => navigation.navigate("GroupForm")} />
            <Button label="Browse" kind="outline" onPress={() => navigation.navigate("Discover")} />
        </Empty>
    );

    return (
        <Screen header={header}>
            <List
                list={{ ...home, items: events }}
                extraData={events}
                rowHeight={150}
                header={
                    <View>
                        <PendingInvites invites={invites} />
                        <GroupStrip groups={groups} />
                    </View>
                }
                empty={empty}
                renderItem={(event, index) => (
                    <>
                        {(!events[index - 1] || periodOf(events[index - 1]) !== periodOf(event)) && (
                            <SectionLabel className="pb-3 pt-1">{periodOf(event)}</SectionLabel>
                        )}
                        <EventCard event={event} />
                    </>
                )}
            />
        </Screen>
    );
}
