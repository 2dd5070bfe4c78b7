import { useNavigation } from "@react-navigation/native";
import { useThread } from "../../hooks/chat";
import { Button } from "../Button";

/** For someone who has joined the event. */
export function DiscussionButton({ event, className }) {
    const navigation = useNavigation();
    const unread = useThread(event.thread_id).data?.unread;
    return (
        <Button
            label={unread ? `Discussion · ${unread}` : "Discussion"}
            aria-label={unread ? `Discussion, ${unread} unread` : "Discussion"}
            icon="chatbubble-outline"
            kind="outline"
            size="small"
            className={className}
            onPress={() => navigation.navigate("Chat", { id: event.thread_id })}
        />
    );
}
