import { useEffect } from "react";
import { AppState } from "react-native";
import { ChatService } from "../components/chat/ChatService";
import { NoticeService } from "../components/notices/NoticeService";
import { useLiveEvents } from "../hooks/events";
import { useSocketEvent } from "../hooks/socket";
import { refresh } from "../utils/cache";
import { openSocket } from "../utils/socket";

/** What runs for as long as someone is signed in. After any gap, every screen catches up on what it missed. */
export function LiveUpdates({ token }) {
    useEffect(() => openSocket(token), [token]);
    useEffect(() => {
        const foreground = AppState.addEventListener("change", (state) => state === "active" && refresh());
        return () => foreground.remove();
    }, []);

    useSocketEvent("connect", () => refresh());
    useSocketEvent("refresh", () => refresh());
    // The server hangs up when a session ends, and the next read learns of it.
    useSocketEvent("disconnect", (reason) => reason === "io server disconnect" && refresh());
    useLiveEvents();

    return (
        <>
            <NoticeService />
            <ChatService />
        </>
    );
}
