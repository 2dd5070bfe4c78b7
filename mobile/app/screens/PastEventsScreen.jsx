/** No params. */
export default function PastEventsScreen() {
    return null;
}
