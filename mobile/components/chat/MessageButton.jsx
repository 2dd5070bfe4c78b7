import { useNavigation } from "@react-navigation/native";
import { useSession } from "../../context/session";
import { useAction } from "../../hooks/action";
import { startDirectThread } from "../../hooks/chat";
import { IconButton } from "../Button";

/** Opens the direct thread with someone in a list of people. */
export function MessageButton({ userId, name }) {
    const navigation = useNavigation();
    const isMe = useSession((session) => session.userId === userId);
    const [open, isBusy] = useAction(async () => {
        const { id } = await startDirectThread(userId);
        navigation.navigate("Chat", { id });
    });
    if (isMe) return null;
    return (
        <IconButton label={`Message ${name}`} icon="chatbubble-outline" aria-busy={isBusy} onPress={open} />
    );
}
