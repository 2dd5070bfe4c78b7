import { codeSessionReply, deletionReply, sessionReply, userReply } from "../../contract/accounts";
import { counted } from "../../contract/words";
import { confirm } from "../context/dialog";
import { useOutbox } from "../context/outbox";
import { beginSession, endSession } from "../context/session";
import { api } from "../utils/api";
import { refresh, remember } from "../utils/cache";
import { startOver } from "../utils/navigation";
import { savePicture } from "../utils/pictures";
import { useResource } from "./resource";

export const useMe = () => useResource("/me", userReply);

export const useDeletionPlan = () => useResource("/me/deletion", deletionReply);

export const signUp = async (details) => beginSession(await api.post("/auth/sign-up", details, sessionReply));

export const signIn = async (details) => beginSession(await api.post("/auth/sign-in", details, sessionReply));

export const requestCode = (email) => api.post("/auth/code", { email });

/** Signs in, or for someone who is signed in, confirms their address. */
export async function verifyCode(details) {
    const session = await api.post("/auth/code/verify", details, codeSessionReply);
    beginSession(session);
    remember("/me", session.user);
    return session;
}

export const saveProfile = async (changes) => remember("/me", await api.patch("/me", changes, userReply));

export const savePassword = async (passwords) =>
    remember("/me", await api.put("/me/password", passwords, userReply));

export async function saveAvatar(picture) {
    await savePicture("/me/avatar", picture);
    await refresh();
}

function forgetAccount() {
    endSession();
    startOver();
}

export async function signOut() {
    const { unsent } = useOutbox.getState();
    if (unsent.length > 0) {
        const isSure = await confirm({
            title: "Sign out?",
            message: `${counted(unsent.length, "unsent message")} will be lost.`,
            confirmLabel: "Sign out anyway",
            tone: "danger",
        });
        if (!isSure) return;
    }
    // This device forgets the session at once, whether or not the server can be told.
    const told = api.post("/auth/sign-out").catch(() => {});
    forgetAccount();
    await told;
}

export async function deleteAccount() {
    await api.delete("/me");
    forgetAccount();
}
