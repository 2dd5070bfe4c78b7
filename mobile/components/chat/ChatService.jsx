/** No props. Mounted once, inside the navigation container, while signed in. */
export function ChatService() {
    return null;
}
