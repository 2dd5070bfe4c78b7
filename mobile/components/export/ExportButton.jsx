/** { event, className }: a primary Button. */
export function ExportButton() {
    return null;
}
