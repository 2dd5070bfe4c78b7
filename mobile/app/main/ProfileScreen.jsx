import { Button } from "../../components/Button";
import { Header } from "../../components/Header";
import { NotificationSettings } from "../../components/notices/NotificationSettings";
import { Screen } from "../../components/Screen";
import { signOut, useMe } from "../../hooks/account";

export default function ProfileScreen() {
    const me = useMe();
    return (
        <Screen
            scrolls
            header={<Header hasBack={false} eyebrow={me.data?.display_name} title="Your" accent="profile" />}
        >
            <NotificationSettings />
            <Button label="Sign out" kind="outline" icon="log-out-outline" onPress={signOut} />
        </Screen>
    );
}
