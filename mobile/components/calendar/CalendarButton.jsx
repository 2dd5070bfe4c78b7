/** { event, className }: a small outline Button. */
export function CalendarButton() {
    return null;
}
