import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useSession } from "../../context/session";
import { signOut } from "../../hooks/account";
import { useAction } from "../../hooks/action";
import { acceptInvite, declineInvite, screenOf } from "../../hooks/invites";
import { navigator } from "../../utils/navigation";
import { AccountForm } from "../accounts/AccountForm";
import { Banner } from "../Banner";
import { Button } from "../Button";

/** Accept and decline for someone who is signed in, and the account form for anyone else. */
export function InviteAnswer({ invite }) {
    const navigation = useNavigation();
    const isSignedIn = useSession((session) => session.token !== null);
    const [refusal, setRefusal] = useState();
    const { code, status, target_type } = invite;
    const joinLabel = target_type === "event" ? "Join and answer" : "Join the group";

    const [accept, isAccepting] = useAction(() =>
        acceptInvite(code).then((target) => navigation.replace(...screenOf(target)), setRefusal),
    );
    const [decline, isDeclining] = useAction(() => declineInvite(code).catch(setRefusal));

    // Opening a link changes nothing, but signing in under it is saying yes.
    const acceptIfShown = useEffectEvent(() => navigation.isFocused() && accept());
    useEffect(() => useSession.subscribe((now, before) => now.token && !before.token && acceptIfShown()), []);

    function switchAccount() {
        signOut();
        navigator.navigate("Invite", { code });
    }

    if (!isSignedIn) {
        return (
            <>
                {invite.is_personal && (
                    <Banner
                        tone="accent"
                        icon="mail-outline"
                        message="Use the address that this invite was sent to."
                    />
                )}
                <AccountForm submitLabel={joinLabel} />
            </>
        );
    }
    return (
        <>
            {refusal && <Banner tone="danger" message={refusal.message} />}
            {status === "declined" && (
                <Banner tone="accent" message="You declined. You can still change your mind." />
            )}
            {refusal?.code === "invite_other_address" ? (
                <Button size="large" label="Use another account" onPress={switchAccount} />
            ) : (
                <>
                    <Button size="large" label={joinLabel} isBusy={isAccepting} onPress={accept} />
                    {invite.is_personal && status === "pending" && (
                        <Button label="Decline" kind="outline" isBusy={isDeclining} onPress={decline} />
                    )}
                </>
            )}
        </>
    );
}
