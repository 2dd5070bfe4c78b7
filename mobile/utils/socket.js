import { io } from "socket.io-client";
import { serverUrl } from "./serverUrl";

const listeners = new Map();
let socket;

const tell = (name, payload) => listeners.get(name)?.forEach((listener) => listener(payload));

/** Listens across sign-ins and reconnects, until the returned function is called. */
export function onSocket(name, listener) {
    if (!listeners.has(name)) listeners.set(name, new Set());
    listeners.get(name).add(listener);
    return () => listeners.get(name).delete(listener);
}

/** Opens the session's socket, and returns the function that closes it. */
export function openSocket(token) {
    const opened = io(serverUrl(), { auth: { token }, transports: ["websocket"], forceNew: true });
    opened.onAny(tell);
    for (const name of ["connect", "connect_error", "disconnect"])
        opened.on(name, (detail) => tell(name, detail));
    socket = opened;
    return () => opened.off().offAny().close();
}

export const currentSocket = () => socket;
