/** { id? } */
export default function GroupFormScreen() {
    return null;
}
