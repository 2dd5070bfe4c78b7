import { useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";
import { AccountForm } from "../../components/accounts/AccountForm";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { DateTile } from "../../components/events/DateTile";
import { describeStart, dotted } from "../../components/events/wording";
import { Screen } from "../../components/Screen";
import { Pending } from "../../components/States";
import { Text } from "../../components/Text";
import { Welcome } from "../../components/Welcome";
import { useSession } from "../../context/session";
import { useAction } from "../../hooks/action";
import { acceptInvite, useInvitePreview } from "../../hooks/invites";

export default function InviteScreen({ navigation, route: { params } }) {
    const preview = useInvitePreview(params.code);
    const isSignedIn = useSession((session) => session.token !== null);
    const [cameSignedIn] = useState(isSignedIn);
    const invite = preview.data;

    const [accept, isAccepting] = useAction(async () => {
        const { target_type, target_id } = await acceptInvite(params.code);
        navigation.replace(target_type === "event" ? "Event" : "Group", { id: target_id });
    });
    // Opening a link changes nothing, but signing up under it is saying yes.
    const acceptNow = useEffectEvent(accept);
    useEffect(() => {
        if (isSignedIn && !cameSignedIn) acceptNow();
    }, [isSignedIn, cameSignedIn]);

    const joinLabel = invite?.target_type === "event" ? "Join and answer" : "Join the group";
    return (
        <Screen scrolls header={<Welcome title="You're" accent="invited" />}>
            {invite ? (
                <>
                    <Card className="flex-row items-center gap-2.5">
                        {invite.starts_at && <DateTile time={invite.starts_at} zone={invite.tz} />}
                        <View className="flex-1">
                            <Text variant="heading">{invite.title}</Text>
                            <Text variant="small" tone="muted">
                                {dotted(
                                    invite.starts_at && describeStart(invite),
                                    `invited by ${invite.inviter_name}`,
                                )}
                            </Text>
                        </View>
                    </Card>
                    {isSignedIn ? (
                        <Button size="large" label={joinLabel} isBusy={isAccepting} onPress={accept} />
                    ) : (
                        <AccountForm submitLabel={joinLabel} />
                    )}
                </>
            ) : (
                <Pending resource={preview} />
            )}
        </Screen>
    );
}
