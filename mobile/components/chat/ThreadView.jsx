/** { threadId }: fills its parent. */
export function ThreadView() {
    return null;
}
