import { confirm } from "../../context/dialog";
import { saveAvatar } from "../../hooks/account";
import { navigator } from "../../utils/navigation";
import { toast } from "../../utils/toast";

/* What follows a sign-in. By then the form has left the screen, so these speak through toasts and dialogs. */

export function uploadFirstAvatar(picture) {
    if (!picture) return;
    saveAvatar(picture).catch(({ message }) => toast.failure(`Your photo was not saved. ${message}`));
}

export async function offerNewPassword() {
    const isWanted = await confirm({
        title: "Set a new password?",
        message:
            "The old one was set before this address was confirmed, so it no longer works. A code always does.",
        confirmLabel: "Set password",
        cancelLabel: "Not now",
        icon: "key-outline",
    });
    if (isWanted)
        navigator.navigate("Main", { screen: "Profile", params: { sheet: "password" } }, { pop: true });
}
