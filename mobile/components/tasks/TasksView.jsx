/** { scope: { type, id }, canManage }: fills its parent. */
export function TasksView() {
    return null;
}
