/** { scopeType, scopeId } */
export default function PollFormScreen() {
    return null;
}
