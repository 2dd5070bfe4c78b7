/** { id }: a thread. */
export default function ChatScreen() {
    return null;
}
