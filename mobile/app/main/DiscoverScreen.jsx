/** A tab. */
export default function DiscoverScreen() {
    return null;
}
