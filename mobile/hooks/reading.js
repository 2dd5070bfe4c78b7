import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useIsOnline } from "../context/connection";
import { askSocket } from "../utils/socket";
import { fetchThread } from "./chat";
import { useSocketEvent } from "./socket";

/** With more new messages than this, a chat opens at its end. */
const FURTHEST_MARKER = 300;

const watched = new Set();

/** Whether this thread's messages are in front of the person now, so that a banner would tell them nothing. */
export const isWatchingThread = (threadId) => watched.has(threadId);

function onAppState(listener) {
    const subscription = AppState.addEventListener("change", listener);
    return () => subscription.remove();
}

function useIsWatching(threadId) {
    const isInForeground = useSyncExternalStore(onAppState, () => AppState.currentState !== "background");
    const isWatching = useIsFocused() && isInForeground;
    useEffect(() => {
        if (!isWatching) return undefined;
        watched.add(threadId);
        return () => watched.delete(threadId);
    }, [threadId, isWatching]);
    return isWatching;
}

// Without a connection the place stays where it was, and is settled again when the connection returns.
const untilReconnected = () => {};

/**
 * Marks a thread read while it is on screen. Gives the seq after which its messages were new when the person
 * came to it, once `messages` reaches back that far; otherwise undefined.
 */
export function useReading(threadId, messages) {
    const isWatching = useIsWatching(threadId);
    const isPresent = useIsOnline() && isWatching;
    const [arrival, setArrival] = useState();
    const [markerSeq, setMarkerSeq] = useState();

    // The place is asked for afresh, and before anything is marked read: a cached one may be another day's.
    useEffect(() => {
        if (!isPresent) return undefined;
        let isCurrent = true;
        fetchThread(threadId).then((thread) => {
            if (!isCurrent) return;
            setArrival(thread);
            const isNear = thread.last_seq - thread.read_seq <= FURTHEST_MARKER;
            if (thread.unread > 0 && isNear) setMarkerSeq(thread.read_seq);
        }, untilReconnected);
        return () => {
            isCurrent = false;
            setArrival(undefined);
        };
    }, [threadId, isPresent]);

    const newest = messages.items?.[0]?.seq;
    const oldest = messages.items?.at(-1)?.seq;
    const isMarkerOutOfReach = Boolean(messages.data?.next) && oldest > markerSeq + 1;
    const loadOlder = useEffectEvent(() => messages.loadMore());
    useEffect(() => {
        if (isMarkerOutOfReach) loadOlder();
    }, [isMarkerOutOfReach, oldest]);

    function markRead() {
        if (!arrival || !newest) return;
        const live = newest > arrival.last_seq;
        askSocket("thread:read", { thread_id: threadId, seq: newest, live }).catch(untilReconnected);
    }
    const markReadNow = useEffectEvent(markRead);
    useEffect(() => markReadNow(), [arrival, newest]);
    useSocketEvent("connect", markRead);

    return isMarkerOutOfReach ? undefined : markerSeq;
}
