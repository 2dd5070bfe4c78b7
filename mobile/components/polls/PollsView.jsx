/** { scope: { type, id }, canManage }: fills its parent. */
export function PollsView() {
    return null;
}
