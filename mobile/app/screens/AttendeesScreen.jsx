/** { id } */
export default function AttendeesScreen() {
    return null;
}
