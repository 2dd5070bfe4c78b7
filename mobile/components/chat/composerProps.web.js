/** Enter sends, unless Shift is held or it is choosing a character. */
export const composerProps = (send) => ({
    rows: 1,
    style: { fieldSizing: "content" },
    onKeyPress(event) {
        if (event.key !== "Enter" || event.shiftKey || event.nativeEvent.isComposing) return;
        event.preventDefault();
        send();
    },
});
