import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { vault } from "../utils/vault";

const SIGNED_OUT = { token: null, userId: null };

/** Read from the vault as the app loads. Whatever belongs to an account subscribes here to learn of its end. */
export const useSession = create(
    persist(() => SIGNED_OUT, { name: "turnout.session", storage: createJSONStorage(() => vault) }),
);

export const beginSession = ({ token, user }) => useSession.setState({ token, userId: user.id });

export const endSession = () => useSession.setState(SIGNED_OUT);
