import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { TaskBoard } from "../../components/tasks/TaskBoard";
import { useTaskList } from "../../hooks/tasks";

/** One list on its own, where a notice of a task leads. */
export default function TaskListScreen({ route }) {
    const resource = useTaskList(route.params.id);
    const list = resource.data;
    return (
        <Screen header={<Header eyebrow={list?.scope_title} title="Tasks" />}>
            <TaskBoard lists={{ ...resource, items: list && [list] }} />
        </Screen>
    );
}
