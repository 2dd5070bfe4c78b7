import { View } from "react-native";
import { ConfirmAddressPrompt } from "../../components/accounts/ConfirmAddressPrompt";
import { ContactSharing } from "../../components/accounts/ContactSharing";
import { DeleteAccount } from "../../components/accounts/DeleteAccount";
import { PasswordForm } from "../../components/accounts/PasswordForm";
import { ProfileForm } from "../../components/accounts/ProfileForm";
import { Card } from "../../components/Card";
import { Header } from "../../components/Header";
import { NotificationSettings } from "../../components/notices/NotificationSettings";
import { Row, SectionLabel } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { Sheet } from "../../components/Sheet";
import { Pending } from "../../components/States";
import { signOut, useMe } from "../../hooks/account";

/** { sheet? }: "password" or "delete" is open over it. */
export default function ProfileScreen({ navigation, route: { params } }) {
    const account = useMe();
    const me = account.data;
    const open = (sheet) => navigation.setParams({ sheet });
    const close = () => open(undefined);

    function handOver(id) {
        close();
        navigation.navigate("Group", { id, tab: "members" });
    }

    const passwordTitle = me?.has_password ? "Change password" : "Set a password";
    return (
        <Screen scrolls header={<Header hasBack={false} eyebrow="Settings" title="Your" accent="profile" />}>
            {me ? (
                <>
                    <ProfileForm me={me} />
                    <ConfirmAddressPrompt />
                    <ContactSharing me={me} />
                    <NotificationSettings />
                    <Sheet title={passwordTitle} isOpen={params?.sheet === "password"} onClose={close}>
                        <PasswordForm me={me} onDone={close} />
                    </Sheet>
                </>
            ) : (
                <Pending resource={account} />
            )}
            <View className="gap-2">
                <SectionLabel>Account</SectionLabel>
                <Card className="gap-2">
                    {me && <Row icon="key-outline" title={passwordTitle} onPress={() => open("password")} />}
                    <Row icon="log-out-outline" title="Sign out" onPress={signOut} />
                    <Row
                        icon="trash-outline"
                        tone="danger"
                        title="Delete account"
                        onPress={() => open("delete")}
                    />
                </Card>
            </View>
            <Sheet title="Delete account" isOpen={params?.sheet === "delete"} onClose={close}>
                <DeleteAccount onHandOver={handOver} />
            </Sheet>
        </Screen>
    );
}
