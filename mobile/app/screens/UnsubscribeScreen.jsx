import { NOTICE_LABELS } from "../../../contract/notices";
import { Button } from "../../components/Button";
import { Screen } from "../../components/Screen";
import { Empty, Pending } from "../../components/States";
import { Welcome } from "../../components/Welcome";
import { useAction } from "../../hooks/action";
import { unsubscribe, useSubscription } from "../../hooks/mail";

/** Needs no session. It waits for a tap, since mail scanners open links in real browsers too. */
export default function UnsubscribeScreen({ navigation, route: { params } }) {
    const subscription = useSubscription(params.token);
    const [stop, isStopping] = useAction(() => unsubscribe(params.token));
    const { type, enabled } = subscription.data ?? {};

    return (
        <Screen scrolls header={<Welcome title="Your" accent="mail" />}>
            {!type && <Pending resource={subscription} />}
            {type && enabled && (
                <Empty
                    icon="mail-outline"
                    title={NOTICE_LABELS[type]}
                    message="Stop the mail and the banners for these? They will still be listed in the app."
                >
                    <Button label="Unsubscribe" isBusy={isStopping} onPress={stop} />
                </Empty>
            )}
            {type && !enabled && (
                <Empty
                    icon="checkmark-circle-outline"
                    title="Unsubscribed"
                    message={`“${NOTICE_LABELS[type]}” is switched off. You can switch it on again in your profile.`}
                />
            )}
            <Button
                label="Open your profile"
                kind="outline"
                onPress={() => navigation.popTo("Main", { screen: "Profile" })}
            />
        </Screen>
    );
}
