/** `add(listener)` returns the function that removes it, and `tell(news)` calls them all. */
export function createListeners() {
    const listeners = new Set();
    return {
        add(listener) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
        tell: (news) => listeners.forEach((listener) => listener(news)),
    };
}
