/** { id } */
export default function TaskListScreen() {
    return null;
}
