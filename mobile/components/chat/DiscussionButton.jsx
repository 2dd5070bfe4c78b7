import { useNavigation } from "@react-navigation/native";
import { useThread } from "../../hooks/chat";
import { Button } from "../Button";

export function DiscussionButton({ event, className }) {
    const navigation = useNavigation();
    const unread = useThread(event.has_joined ? event.thread_id : null).data?.unread;
    if (!event.has_joined) return null;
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
