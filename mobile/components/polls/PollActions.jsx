import { View } from "react-native";
import { confirm } from "../../context/dialog";
import { useAction } from "../../hooks/action";
import { closePoll, deletePoll } from "../../hooks/polls";
import { Button } from "../Button";

const CLOSING = {
    title: "Close this poll?",
    message: "The results stay. Nobody can vote or change their vote, and it cannot be opened again.",
    confirmLabel: "Close it",
    icon: "lock-closed-outline",
};

const DELETING = {
    title: "Delete this poll?",
    message: "The question and its votes go for everyone.",
    confirmLabel: "Delete it",
    icon: "trash-outline",
    tone: "danger",
};

export function PollActions({ poll }) {
    const [close] = useAction(async () => (await confirm(CLOSING)) && closePoll(poll));
    const [remove] = useAction(async () => (await confirm(DELETING)) && deletePoll(poll));
    return (
        <View className="flex-row flex-wrap gap-2.5">
            {!poll.closed && (
                <Button label="Close poll" kind="outline" size="small" className="grow" onPress={close} />
            )}
            <Button label="Delete poll" kind="dangerOutline" size="small" className="grow" onPress={remove} />
        </View>
    );
}
