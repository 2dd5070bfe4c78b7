/** { groups }: Home's row of my groups. */
export function GroupStrip() {
    return null;
}
