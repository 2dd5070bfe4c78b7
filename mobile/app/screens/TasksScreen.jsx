/** { scopeType, scopeId } */
export default function TasksScreen() {
    return null;
}
