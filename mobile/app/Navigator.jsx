import { useIsFocused } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { Suspense } from "react";
import { CrashGuard } from "../components/CrashGuard";
import { useSession } from "../context/session";
import MainTabs from "./MainTabs";
import { SCREENS } from "./routes";
import SignInScreen from "./screens/SignInScreen";

const Stack = createNativeStackNavigator();

/** Sign-in takes a screen's place and not its route, so a link still leads where it did once someone is in. */
function SessionGate({ isPublic, children }) {
    const userId = useSession((session) => session.userId);
    const isFocused = useIsFocused();
    if (isPublic) return <Suspense>{children}</Suspense>;
    if (!userId) return isFocused && <SignInScreen />;
    return <Suspense key={userId}>{children}</Suspense>;
}

const screenLayout = ({ route, children }) => (
    <CrashGuard>
        <SessionGate isPublic={SCREENS[route.name]?.isPublic}>{children}</SessionGate>
    </CrashGuard>
);

/** Another event or group is another screen, so that Back returns to this one. */
const identityOf = ({ params }) => params?.id ?? params?.code;

export default function Navigator() {
    return (
        <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
            <Stack.Screen name="Main" component={MainTabs} />
            {Object.entries(SCREENS).map(([name, { component, title }]) => (
                <Stack.Screen
                    key={name}
                    name={name}
                    component={component}
                    options={{ title }}
                    getId={identityOf}
                />
            ))}
        </Stack.Navigator>
    );
}
