/** { event }: when I will be reminded. */
export function ReminderLine() {
    return null;
}
