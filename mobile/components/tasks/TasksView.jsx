import { useState } from "react";
import { useTaskLists } from "../../hooks/tasks";
import { Button } from "../Button";
import { Empty } from "../States";
import { ListSheet } from "./ListSheet";
import { TaskBoard } from "./TaskBoard";

/** A group's or an event's task lists, newest first. It fills its parent. */
export function TasksView({ scope, canManage }) {
    const lists = useTaskLists(scope);
    const [isAdding, setAdding] = useState(false);
    const newList = { label: "New list", icon: "add", onPress: () => setAdding(true) };
    return (
        <>
            <TaskBoard
                lists={lists}
                header={
                    canManage && lists.items?.length > 0 ? (
                        <Button {...newList} kind="outline" size="small" className="mb-3 w-full" />
                    ) : null
                }
                empty={
                    <Empty
                        icon="checkbox-outline"
                        title="No tasks yet"
                        message={
                            canManage
                                ? "Start a list, and share out the work."
                                : "When an organizer shares out work, it shows here."
                        }
                    >
                        {canManage && <Button {...newList} />}
                    </Empty>
                }
            />
            {isAdding && (
                <ListSheet
                    list={{ scope_type: scope.type, scope_id: scope.id }}
                    onClose={() => setAdding(false)}
                />
            )}
        </>
    );
}
