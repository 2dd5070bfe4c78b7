/** { id, tab? } */
export default function GroupScreen() {
    return null;
}
