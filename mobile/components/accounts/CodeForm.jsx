import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { codeInput } from "../../../contract/accounts";
import { requestCode, verifyCode } from "../../hooks/account";
import { useAction } from "../../hooks/action";
import { useSubmit } from "../../hooks/form";
import { useSendsMail } from "../../hooks/mail";
import { toast } from "../../utils/toast";
import { Banner } from "../Banner";
import { Button, TextButton } from "../Button";
import { FormError, FormField } from "../Form";
import { Text } from "../Text";
import { NameField, PasswordField } from "./fields";

/** Takes the code just mailed to `details.email`, and with `setsPassword` a new password. Children are other ways on. */
export function CodeForm({ details, setsPassword, submitLabel, onVerified, children }) {
    const { email } = details;
    const sendsMail = useSendsMail();
    // Only a right code may tell that the address has no account yet.
    const [needsName, setNeedsName] = useState(false);
    const form = useForm({
        defaultValues: {
            display_name: undefined,
            ...details,
            code: "",
            password: setsPassword ? "" : undefined,
        },
        resolver: zodResolver(codeInput),
    });
    const [submit, isBusy] = useSubmit(form, (values) =>
        verifyCode(values).then(onVerified, (refusal) => {
            if (refusal.fields?.display_name) setNeedsName(true);
            throw refusal;
        }),
    );
    const [resend] = useAction(async () => {
        await requestCode(email);
        form.resetField("code");
        toast.success("A new code is on its way.");
    });

    const field = { control: form.control, onSubmitEditing: submit };
    return (
        <>
            {sendsMail ? (
                <Text tone="muted">We sent six digits to {email}. They work for 10 minutes.</Text>
            ) : (
                <Banner
                    icon="mail-outline"
                    message={`This server sends no mail. Whoever runs it can find the code for ${email} in its mail folder.`}
                />
            )}
            <FormField
                name="code"
                label="Code"
                inputMode="numeric"
                autoComplete="one-time-code"
                autoFocus
                {...field}
            />
            {needsName && <NameField autoFocus {...field} />}
            {setsPassword && <PasswordField isNew label="New password" {...field} />}
            <FormError control={form.control} />
            <Button size="large" label={submitLabel} isBusy={isBusy} onPress={submit} />
            <View>
                <TextButton label="Send a new code" onPress={resend} />
                {children}
            </View>
        </>
    );
}
