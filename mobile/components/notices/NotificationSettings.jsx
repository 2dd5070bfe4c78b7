/** No props. Profile's toggles and permission hint. */
export function NotificationSettings() {
    return null;
}
