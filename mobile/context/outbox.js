import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { currentTime } from "../../contract/time";
import { newId } from "../utils/newId";
import { useSession } from "./session";

const isMine = ({ sender_id }) => sender_id === useSession.getState().userId;

/** `unsent` holds the messages that the server has not taken, oldest first. A refused one has a `refusal`. */
export const useOutbox = create(
    persist(() => ({ unsent: [] }), {
        name: "turnout.outbox",
        storage: createJSONStorage(() => AsyncStorage),
        merge: (saved, { unsent }) => ({ unsent: [...(saved?.unsent ?? []).filter(isMine), ...unsent] }),
    }),
);

const change = (next) => useOutbox.setState(({ unsent }) => ({ unsent: next(unsent) }));

export function queueMessage(thread_id, body) {
    const sender_id = useSession.getState().userId;
    change((unsent) => [
        ...unsent,
        { thread_id, client_id: newId(), sender_id, body, created_at: currentTime() },
    ]);
}

export const dropUnsent = (clientId) =>
    change((unsent) => unsent.filter(({ client_id }) => client_id !== clientId));

/** With no `refusal`, the message is back in the queue. */
export const setRefusal = (clientId, refusal) =>
    change((unsent) =>
        unsent.map((message) => (message.client_id === clientId ? { ...message, refusal } : message)),
    );

/** What has been typed and not sent, by thread, so that leaving a chat loses nothing. */
export const useDrafts = create(() => ({}));

useSession.subscribe((session, previous) => {
    if (!previous.userId || session.userId === previous.userId) return;
    change(() => []);
    useDrafts.setState({}, true);
});
