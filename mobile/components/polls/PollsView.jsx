import { useNavigation } from "@react-navigation/native";
import { usePolls } from "../../hooks/polls";
import { Button } from "../Button";
import { List } from "../List";
import { Empty } from "../States";
import { PollCard } from "./PollCard";

/** A group's or an event's polls, newest first. It fills its parent. */
export function PollsView({ scope, canManage }) {
    const navigation = useNavigation();
    const polls = usePolls(scope);
    const newPoll = {
        label: "New poll",
        icon: "add",
        onPress: () => navigation.navigate("PollForm", { scopeType: scope.type, scopeId: scope.id }),
    };
    return (
        <List
            list={polls}
            rowHeight={280}
            extraData={canManage}
            renderItem={(poll) => <PollCard poll={poll} canManage={canManage} />}
            header={
                canManage && polls.items?.length > 0 ? (
                    <Button {...newPoll} kind="outline" size="small" className="mb-3 w-full" />
                ) : null
            }
            empty={
                <Empty
                    icon="stats-chart-outline"
                    title="No polls yet"
                    message={
                        canManage
                            ? "Ask a question, and let everyone vote."
                            : "When an organizer asks a question, you vote here."
                    }
                >
                    {canManage && <Button {...newPoll} />}
                </Empty>
            }
        />
    );
}
