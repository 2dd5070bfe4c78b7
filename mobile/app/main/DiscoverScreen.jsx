import { useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";
import { LIMITS } from "../../../contract/limits";
import { Button } from "../../components/Button";
import { Segments } from "../../components/Choices";
import { SearchField } from "../../components/Field";
import { OpenEventCard, OpenGroupCard } from "../../components/groups/DiscoverCards";
import { Header } from "../../components/Header";
import { List } from "../../components/List";
import { Screen } from "../../components/Screen";
import { Empty } from "../../components/States";
import { useDiscovered } from "../../hooks/groups";
import { useSettled } from "../../hooks/settled";

const KINDS = {
    events: {
        option: { value: "events", label: "Events", icon: "calendar-outline" },
        other: "groups",
        form: { label: "Create event", screen: "EventForm" },
        card: (event) => <OpenEventCard event={event} />,
    },
    groups: {
        option: { value: "groups", label: "Groups", icon: "people-outline" },
        other: "events",
        form: { label: "Create group", screen: "GroupForm" },
        card: (group) => <OpenGroupCard group={group} />,
    },
};

const OPTIONS = Object.values(KINDS).map(({ option }) => option);

export default function DiscoverScreen({ navigation }) {
    const [kind, setKind] = useState("events");
    const [typed, setTyped] = useState("");
    const q = useSettled(typed.trim());
    const found = useDiscovered(kind, q);
    const { option, other, form, card } = KINDS[kind];

    // The tab stays mounted, and nobody is told when a stranger opens something new.
    const reload = useEffectEvent(found.reload);
    useEffect(() => navigation.addListener("focus", () => reload()), [navigation]);

    const empty = (
        <Empty
            icon={q ? "search-outline" : option.icon}
            title={q ? `No ${kind} match` : `No open ${kind} yet`}
            message={`Private ${kind} are never listed. They take an invite.`}
        >
            {!q && <Button label={form.label} onPress={() => navigation.navigate(form.screen)} />}
            <Button label={`Look in ${other}`} kind="outline" onPress={() => setKind(other)} />
        </Empty>
    );

    return (
        <Screen header={<Header hasBack={false} eyebrow="Discover" title="Open to" accent="all" />}>
            <View className="gap-2.5 px-4 pb-3">
                <SearchField
                    label="Search events and groups"
                    value={typed}
                    onChangeText={setTyped}
                    maxLength={LIMITS.search}
                />
                <Segments label="Look for" options={OPTIONS} value={kind} onChange={setKind} />
            </View>
            <List key={kind} list={found} rowHeight={144} empty={empty} renderItem={card} />
        </Screen>
    );
}
