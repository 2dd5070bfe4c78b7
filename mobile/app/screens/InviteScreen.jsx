import { useEffect } from "react";
import { View } from "react-native";
import { Button, TextButton } from "../../components/Button";
import { Card } from "../../components/Card";
import { DateTile } from "../../components/events/DateTile";
import { InviteAnswer } from "../../components/invites/InviteAnswer";
import { describeInvite } from "../../components/invites/wording";
import { IconTile } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { Empty, Pending } from "../../components/States";
import { Text } from "../../components/Text";
import { Welcome } from "../../components/Welcome";
import { screenOf, useInvitePreview } from "../../hooks/invites";

const DEAD_ENDS = {
    invite_expired: {
        icon: "hourglass-outline",
        title: "Invite expired",
        message: "Ask whoever invited you for a new one. If you have joined already, look on Home.",
    },
    not_found: {
        icon: "unlink-outline",
        title: "No such invite",
        message: "Check that you have the whole link, or ask for a new one.",
    },
};

export default function InviteScreen({ navigation, route: { params } }) {
    const preview = useInvitePreview(params.code);
    const invite = preview.data;
    const deadEnd = DEAD_ENDS[preview.error?.code];
    const goHome = () => navigation.popTo("Main", { screen: "Home" });

    useEffect(() => {
        if (invite?.needs_no_answer) navigation.replace(...screenOf(invite));
    }, [invite, navigation]);

    if (deadEnd) {
        return (
            <Screen scrolls header={<Welcome title="Your" accent="invite" />}>
                <Empty {...deadEnd}>
                    <Button label="Go to Home" onPress={goHome} />
                </Empty>
            </Screen>
        );
    }
    return (
        <Screen scrolls header={<Welcome title="You're" accent="invited" />}>
            {invite && !invite.needs_no_answer ? (
                <>
                    <Card className="flex-row items-center gap-2.5">
                        {invite.starts_at ? (
                            <DateTile time={invite.starts_at} zone={invite.tz} />
                        ) : (
                            <IconTile icon="people-outline" />
                        )}
                        <View className="flex-1">
                            <Text variant="heading">{invite.title}</Text>
                            <Text variant="small" tone="muted">
                                {describeInvite(invite)}
                            </Text>
                        </View>
                    </Card>
                    <InviteAnswer invite={invite} />
                </>
            ) : (
                <Pending resource={preview} />
            )}
            <TextButton label="Not now" tone="muted" onPress={goHome} />
        </Screen>
    );
}
