import { View } from "react-native";
import { currentTime, describeMoment } from "../../../contract/time";
import { useSession } from "../../context/session";
import { useAction } from "../../hooks/action";
import { editTask } from "../../hooks/tasks";
import { deviceZone } from "../../utils/dates";
import { haptics } from "../../utils/haptics";
import { Icon } from "../Icon";
import { Row } from "../Row";
import { Tap } from "../Tap";

export function TaskRow({ list, task, onEdit }) {
    const isMine = useSession(({ userId }) => userId === task.assignee_id);
    const [toggle, isSaving] = useAction(() => {
        haptics.tap();
        return editTask(list, task, { done: !task.done });
    });
    const isOverdue = !task.done && Boolean(task.due_at) && task.due_at < currentTime();
    const who = isMine ? "You" : (task.assignee?.display_name ?? "Unassigned");
    const when =
        task.due_at && `${isOverdue ? "Was due" : "Due"} ${describeMoment(task.due_at, deviceZone())}`;

    const checkbox = (
        <Tap
            role="checkbox"
            label={task.title}
            aria-checked={task.done}
            aria-busy={isSaving}
            disabled={!isMine && !list.can_manage}
            onPress={toggle}
            className="-ml-2 size-11 items-center justify-center"
        >
            <Icon
                name={task.done ? "checkbox" : "square-outline"}
                size={28}
                tone={task.done ? "going" : "muted"}
            />
        </Tap>
    );
    return (
        <View className="flex-row items-center gap-1">
            {checkbox}
            <View className="flex-1">
                <Row
                    title={task.title}
                    tone={task.done ? "muted" : "ink"}
                    note={when ? `${who} · ${when}` : who}
                    noteTone={isOverdue ? "danger" : "muted"}
                    onPress={list.can_manage ? onEdit : undefined}
                >
                    {list.can_manage && <Icon name="chevron-forward" size={18} tone="muted" />}
                </Row>
            </View>
        </View>
    );
}
