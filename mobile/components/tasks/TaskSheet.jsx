import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { taskInput } from "../../../contract/tasks";
import { addTask, deleteTask, editTask } from "../../hooks/tasks";
import { optionalTime, OptionalTimeField, toOptionalTime } from "../OptionalTimeField";
import { AssigneeField } from "./AssigneeField";
import { EditSheet } from "./EditSheet";

const taskForm = taskInput.extend({ due_at: optionalTime });

/** Without a `task`, it adds one. */
export function TaskSheet({ list, task, onClose }) {
    const form = useForm({
        resolver: zodResolver(taskForm),
        defaultValues: {
            title: task?.title ?? "",
            assignee_id: task?.assignee_id ?? null,
            due_at: toOptionalTime(task?.due_at),
        },
    });
    const deletion = {
        label: "Delete task",
        message: "It goes for everyone.",
        run: () => deleteTask(list, task),
    };
    return (
        <EditSheet
            title={task ? "Edit task" : "New task"}
            placeholder="What needs doing?"
            form={form}
            save={(values) => (task ? editTask(list, task, values) : addTask(list, values))}
            deletion={task && deletion}
            onClose={onClose}
        >
            <AssigneeField control={form.control} list={list} initialName={task?.assignee?.display_name} />
            <OptionalTimeField
                control={form.control}
                name="due_at"
                label="Due"
                placeholder="No due date"
                clearLabel="Remove due date"
            />
        </EditSheet>
    );
}
