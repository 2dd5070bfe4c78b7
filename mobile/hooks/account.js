import { sessionReply, userReply } from "../../contract/accounts";
import { beginSession, endSession } from "../context/session";
import { api } from "../utils/api";
import { startOver } from "../utils/navigation";
import { useResource } from "./resource";

export const useMe = () => useResource("/me", userReply);

export const signUp = async (details) => beginSession(await api.post("/auth/sign-up", details, sessionReply));

export const signIn = async (details) => beginSession(await api.post("/auth/sign-in", details, sessionReply));

export async function signOut() {
    // This device forgets the session at once, whether or not the server can be told.
    const told = api.post("/auth/sign-out").catch(() => {});
    endSession();
    startOver();
    await told;
}
