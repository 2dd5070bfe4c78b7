/** { token }; needs no session. */
export default function UnsubscribeScreen() {
    return null;
}
