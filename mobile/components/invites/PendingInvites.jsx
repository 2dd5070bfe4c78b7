import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { counted } from "../../../contract/words";
import { useAction } from "../../hooks/action";
import { acceptInvite, declineInvite, screenOf } from "../../hooks/invites";
import { navigator } from "../../utils/navigation";
import { toast } from "../../utils/toast";
import { Button, TextButton } from "../Button";
import { Card } from "../Card";
import { Text } from "../Text";
import { describeInvite } from "./wording";

/** Any more would push the coming events off the screen. */
const SHOWN_AT_FIRST = 2;

export function PendingInvites({ invites }) {
    const [showsAll, setShowsAll] = useState(false);
    if (invites.length === 0) return null;
    const shown = showsAll ? invites : invites.slice(0, SHOWN_AT_FIRST);
    const hidden = invites.length - shown.length;
    return (
        <View className="gap-3 pb-3">
            {shown.map((invite) => (
                <InviteCard key={invite.code} invite={invite} />
            ))}
            {hidden > 0 && (
                <TextButton
                    label={`Show ${counted(hidden, "more invite")}`}
                    onPress={() => setShowsAll(true)}
                />
            )}
        </View>
    );
}

function InviteCard({ invite }) {
    const navigation = useNavigation();
    const { code, title } = invite;
    const [accept, isAccepting] = useAction(async () =>
        navigation.navigate(...screenOf(await acceptInvite(code))),
    );
    const [decline, isDeclining] = useAction(async () => {
        await declineInvite(code);
        toast.news(`You declined ${title}. Tap to change your mind.`, () =>
            navigator.navigate("Invite", { code }),
        );
    });

    return (
        <Card isHighlighted className="gap-1">
            <Text variant="eyebrow" tone="accent">
                Invite
            </Text>
            <Text variant="heading">{title}</Text>
            <Text variant="small">{describeInvite(invite)}</Text>
            <View className="mt-2 flex-row flex-wrap gap-2.5">
                <Button
                    label="Accept"
                    aria-label={`Accept the invite to ${title}`}
                    size="small"
                    className="grow"
                    isBusy={isAccepting}
                    onPress={accept}
                />
                <Button
                    label="Decline"
                    aria-label={`Decline the invite to ${title}`}
                    kind="outline"
                    size="small"
                    className="grow"
                    isBusy={isDeclining}
                    onPress={decline}
                />
            </View>
        </Card>
    );
}
