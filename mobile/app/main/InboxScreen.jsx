/** A tab. */
export default function InboxScreen() {
    return null;
}
