import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { Suspense, useState } from "react";
import { Row } from "../components/Row";
import { Sheet } from "../components/Sheet";
import { TabCapsule } from "../components/TabCapsule";
import { useHome } from "../hooks/home";
import { TABS } from "./routes";

const Tab = createBottomTabNavigator();

export default function MainTabs({ navigation }) {
    const [isCreating, setCreating] = useState(false);
    const badges = { Inbox: useHome().data?.unread.messages };

    function open(form) {
        setCreating(false);
        navigation.navigate(form);
    }

    return (
        <>
            <Tab.Navigator
                backBehavior="history"
                screenOptions={{ headerShown: false }}
                screenLayout={({ children }) => <Suspense>{children}</Suspense>}
                tabBar={(props) => <TabCapsule {...props} onCreate={() => setCreating(true)} />}
            >
                {Object.entries(TABS).map(([name, { icon, component }]) => (
                    <Tab.Screen
                        key={name}
                        name={name}
                        component={component}
                        options={{ icon, tabBarBadge: badges[name] }}
                    />
                ))}
            </Tab.Navigator>
            <Sheet title="Create" isOpen={isCreating} onClose={() => setCreating(false)}>
                <Row
                    icon="calendar-outline"
                    title="New event"
                    note="Collect answers, with a waitlist if it fills"
                    onPress={() => open("EventForm")}
                />
                <Row
                    icon="people-outline"
                    title="New group"
                    note="A home for a team, a club or a circle"
                    onPress={() => open("GroupForm")}
                />
            </Sheet>
        </>
    );
}
