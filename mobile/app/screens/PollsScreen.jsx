import { PollsView } from "../../components/polls/PollsView";
import { ScopeScreen } from "../../components/ScopeScreen";

export default function PollsScreen({ route }) {
    return <ScopeScreen title="Polls" params={route.params} Content={PollsView} />;
}
