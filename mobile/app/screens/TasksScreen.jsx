import { TasksView } from "../../components/tasks/TasksView";
import { ScopeScreen } from "../../components/ScopeScreen";

export default function TasksScreen({ route }) {
    return <ScopeScreen title="Tasks" params={route.params} Content={TasksView} />;
}
