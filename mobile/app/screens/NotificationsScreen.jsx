/** No params. */
export default function NotificationsScreen() {
    return null;
}
