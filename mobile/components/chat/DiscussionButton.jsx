/** { event, className }: a small outline Button. */
export function DiscussionButton() {
    return null;
}
