import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { signInInput, signUpInput } from "../../../contract/accounts";
import { signIn, signUp } from "../../hooks/account";
import { useSubmit } from "../../hooks/form";
import { Button } from "../Button";
import { Segments } from "../Choices";
import { FormError, FormField } from "../Form";

const MODES = [
    { value: "new", label: "I'm new" },
    { value: "known", label: "Sign in" },
];

/** Sign-up and sign-in in one form. What is typed stays when switching between them. */
export function AccountForm({ submitLabel }) {
    const [mode, setMode] = useState("new");
    const isNew = mode === "new";
    const form = useForm({
        defaultValues: { display_name: "", email: "", password: "" },
        resolver: zodResolver(isNew ? signUpInput : signInInput),
    });
    const [submit, isBusy] = useSubmit(form, isNew ? signUp : signIn);
    const { control } = form;

    function switchTo(next) {
        form.clearErrors();
        setMode(next);
    }

    return (
        <>
            <Segments label="Do you have an account?" options={MODES} value={mode} onChange={switchTo} />
            {isNew && (
                <FormField
                    control={control}
                    name="display_name"
                    label="Your name"
                    autoComplete="name"
                    onSubmitEditing={submit}
                />
            )}
            <FormField
                control={control}
                name="email"
                label="Email"
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                onSubmitEditing={submit}
            />
            <FormField
                control={control}
                name="password"
                label="Password"
                isSecret
                autoCapitalize="none"
                autoComplete={isNew ? "new-password" : "current-password"}
                onSubmitEditing={submit}
            />
            <FormError control={control} />
            <Button
                size="large"
                label={submitLabel ?? (isNew ? "Create account" : "Sign in")}
                isBusy={isBusy}
                onPress={submit}
            />
        </>
    );
}
