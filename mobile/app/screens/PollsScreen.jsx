/** { scopeType, scopeId } */
export default function PollsScreen() {
    return null;
}
