import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { taskListEditInput } from "../../../contract/tasks";
import { deleteTaskList, saveTaskList } from "../../hooks/tasks";
import { EditSheet } from "./EditSheet";

/** For a new list, `list` holds only its scope. */
export function ListSheet({ list, onClose }) {
    const form = useForm({
        resolver: zodResolver(taskListEditInput),
        defaultValues: { title: list.title ?? "" },
    });
    const deletion = {
        label: "Delete list",
        message: "The list and its tasks go for everyone.",
        run: () => deleteTaskList(list),
    };
    return (
        <EditSheet
            title={list.id ? "Edit list" : "New list"}
            placeholder="What is this list for?"
            form={form}
            save={(values) => saveTaskList(list, values)}
            deletion={list.id && deletion}
            onClose={onClose}
        />
    );
}
