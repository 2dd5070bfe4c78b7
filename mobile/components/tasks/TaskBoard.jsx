import { useState } from "react";
import { List } from "../List";
import { ListSheet } from "./ListSheet";
import { TaskListCard } from "./TaskListCard";
import { TaskSheet } from "./TaskSheet";

/** Task lists as cards. The sheets that edit them are kept outside the rows, which come and go. */
export function TaskBoard({ lists, ...props }) {
    const [editedList, setEditedList] = useState(null);
    const [editedTask, setEditedTask] = useState(null);
    return (
        <>
            <List
                list={lists}
                rowHeight={240}
                renderItem={(list) => (
                    <TaskListCard
                        list={list}
                        onEditList={() => setEditedList(list)}
                        onEditTask={(task) => setEditedTask({ list, task })}
                    />
                )}
                {...props}
            />
            {editedList && <ListSheet list={editedList} onClose={() => setEditedList(null)} />}
            {editedTask && <TaskSheet {...editedTask} onClose={() => setEditedTask(null)} />}
        </>
    );
}
