import { useLiveChat } from "../../hooks/chat";
import { useForgetting } from "../../hooks/forgetting";

/** Mounted once while someone is signed in. */
export function ChatService() {
    useLiveChat();
    useForgetting();
    return null;
}
