import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useFormState } from "react-hook-form";
import { confirm } from "../context/dialog";
import { haptics } from "../utils/haptics";
import { useAction } from "./action";

/**
 * Gives `[submit, isBusy]` for a react-hook-form. The server's refusal goes under the fields that it names,
 * or else to <FormError>, and what was typed stays.
 */
export function useSubmit(form, save) {
    function showRefusal(refusal) {
        haptics.failure();
        const named = Object.entries(refusal.fields ?? {}).filter(([name]) => name in form.getValues());
        for (const [name, message] of named) form.setError(name, { message }, { shouldFocus: true });
        if (named.length === 0) form.setError("root", { message: refusal.message });
    }
    const [run, isBusy] = useAction(() =>
        form.handleSubmit((values) => Promise.resolve(save(values)).catch(showRefusal), haptics.failure)(),
    );
    return [() => run(), isBusy];
}

export const DISCARDING = {
    title: "Discard your changes?",
    message: "What you typed has not been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    tone: "danger",
};

/** Asks before a screen with unsaved typing is left. Call the returned function once it is saved. */
export function useDiscardGuard(form) {
    const navigation = useNavigation();
    const { isDirty } = useFormState({ control: form.control });
    const isSaved = useRef(false);

    usePreventRemove(isDirty, async ({ data }) => {
        const mayLeave = isSaved.current || (await confirm(DISCARDING));
        if (mayLeave) navigation.dispatch(data.action);
    });

    return () => {
        isSaved.current = true;
    };
}
