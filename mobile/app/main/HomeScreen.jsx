import { useState } from "react";
import { View } from "react-native";
import { inZone } from "../../../contract/time";
import { Button, IconButton, TextButton } from "../../components/Button";
import { Pills } from "../../components/Choices";
import { EventList } from "../../components/events/EventList";
import { monthOf } from "../../components/events/wording";
import { GroupStrip } from "../../components/groups/GroupStrip";
import { Header } from "../../components/Header";
import { PendingInvites } from "../../components/invites/PendingInvites";
import { needsAnswer } from "../../components/rsvps/standing";
import { Screen } from "../../components/Screen";
import { Empty } from "../../components/States";
import { useSession } from "../../context/session";
import { useComingEvents, useHome } from "../../hooks/home";
import { useNow } from "../../hooks/now";
import { daysFromToday, deviceZone } from "../../utils/dates";

function periodOf(event, now) {
    if (event.starts_at <= now) return "Now";
    const days = daysFromToday(event.starts_at);
    if (days <= 1) return days === 1 ? "Tomorrow" : "Today";
    if (days < 7) return "Next few days";
    return monthOf(event) === monthOf({ starts_at: now, tz: event.tz }) ? "Later this month" : monthOf(event);
}

export default function HomeScreen({ navigation }) {
    const { groups = [], invites = [], unread } = useHome().data ?? {};
    const coming = useComingEvents();
    const now = useNow();
    const userId = useSession((session) => session.userId);
    const [filter, setFilter] = useState("all");

    const toAnswer = coming.items?.filter((event) => needsAnswer(event, userId, now)) ?? [];
    if (filter === "toAnswer" && toAnswer.length === 0) setFilter("all");
    const filters = [
        { value: "all", label: "All" },
        { value: "toAnswer", label: `Needs your answer ${toAnswer.length}` },
    ];
    const today = inZone(now, deviceZone()).toFormat("cccc d LLLL");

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
            <EventList
                list={filter === "toAnswer" ? { ...coming, items: toAnswer } : coming}
                periodOf={(event) => periodOf(event, now)}
                header={
                    <View>
                        <PendingInvites invites={invites} />
                        <GroupStrip groups={groups} />
                        {toAnswer.length > 0 && (
                            <View className="pb-3">
                                <Pills label="Show" options={filters} value={filter} onChange={setFilter} />
                            </View>
                        )}
                    </View>
                }
                empty={empty}
                footer={
                    coming.items && (
                        <TextButton
                            label="Past events"
                            className="mt-1 w-full"
                            onPress={() => navigation.navigate("PastEvents")}
                        />
                    )
                }
            />
        </Screen>
    );
}
