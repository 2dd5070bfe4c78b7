/** { userId, name }: an IconButton that opens a direct thread; nothing for myself. */
export function MessageButton() {
    return null;
}
