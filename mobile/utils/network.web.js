export function onNetworkChange(listener) {
    const listening = new AbortController();
    window.addEventListener("online", () => listener(true), { signal: listening.signal });
    window.addEventListener("offline", () => listener(false), { signal: listening.signal });
    return () => listening.abort();
}
