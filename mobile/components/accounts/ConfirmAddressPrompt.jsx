import { useState } from "react";
import { requestCode, useMe } from "../../hooks/account";
import { useAction } from "../../hooks/action";
import { useSendsMail } from "../../hooks/mail";
import { toast } from "../../utils/toast";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { Sheet } from "../Sheet";
import { CodeForm } from "./CodeForm";

/** Asks someone whose address is unconfirmed to confirm it. For anyone else it shows nothing. */
export function ConfirmAddressPrompt() {
    const me = useMe().data;
    return me && !me.email_confirmed ? <Prompt email={me.email} /> : null;
}

function Prompt({ email }) {
    const sendsMail = useSendsMail();
    const [isOpen, setOpen] = useState(false);
    const [isSent, setSent] = useState(false);
    const [begin, isBusy] = useAction(async () => {
        // Opening the sheet again must not replace a code that is on its way.
        if (!isSent) await requestCode(email);
        setSent(true);
        setOpen(true);
    });
    const message = sendsMail
        ? "Confirm your email address, so that reminders and invites can reach you."
        : "Confirm your email address to see invites sent to it. This server sends no mail, so reminders come only in the app.";
    return (
        <>
            <Banner tone="accent" icon="mail-outline" message={message}>
                <Button
                    label="Confirm my address"
                    kind="outline"
                    size="small"
                    isBusy={isBusy}
                    onPress={begin}
                />
            </Banner>
            <Sheet title="Confirm your address" isOpen={isOpen} onClose={() => setOpen(false)}>
                <CodeForm
                    details={{ email }}
                    submitLabel="Confirm"
                    onVerified={() => toast.success("Your address is confirmed.")}
                />
            </Sheet>
        </>
    );
}
