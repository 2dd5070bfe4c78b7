import { useRef } from "react";
import { ScrollView, View } from "react-native";
import { useIsOnline } from "../../context/connection";
import { useOutbox } from "../../context/outbox";
import { useSession } from "../../context/session";
import { useMessages, useThread } from "../../hooks/chat";
import { useReading } from "../../hooks/reading";
import { Banner } from "../Banner";
import { useBottomSpace } from "../Screen";
import { Empty, Pending } from "../States";
import { Composer } from "./Composer";
import { MessageList } from "./MessageList";
import { toRows } from "./rows";

const SHUT_OUT = ["not_found", "forbidden"];

/** Stands in for a thread that has never been read on this device, so that it can be written to offline. */
const UNKNOWN_THREAD = { can_send: true, can_moderate: false };

/** A group's chat, an event's discussion or a direct thread. It fills its parent, which avoids the keyboard. */
export function ThreadView({ threadId }) {
    const paddingBottom = useBottomSpace();
    const list = useRef(null);
    const isOnline = useIsOnline();
    const userId = useSession((session) => session.userId);
    const thread = useThread(threadId).data ?? UNKNOWN_THREAD;
    const messages = useMessages(threadId);
    const markerSeq = useReading(threadId, messages);
    const unsent = useOutbox((outbox) => outbox.unsent).filter(({ thread_id }) => thread_id === threadId);

    const isShutOut = SHUT_OUT.includes(messages.error?.code);
    const isLoading = !messages.items && !messages.error;
    const rows = isLoading ? [] : toRows({ stored: messages.items ?? [], unsent, userId, markerSeq });

    return (
        <View className="flex-1" style={{ paddingBottom }}>
            {rows.length > 0 ? (
                <MessageList
                    ref={list}
                    rows={rows}
                    thread={thread}
                    loadOlder={() => isOnline && messages.loadMore()}
                />
            ) : (
                <ScrollView contentContainerClassName="px-4">
                    {messages.items ? (
                        <Empty
                            icon="chatbubbles-outline"
                            title="No messages yet"
                            message="Write the first one."
                        />
                    ) : (
                        <Pending resource={messages} />
                    )}
                </ScrollView>
            )}
            {!isShutOut && (
                <View className="px-4 pt-3">
                    {thread.can_send ? (
                        <Composer
                            threadId={threadId}
                            onSent={() => list.current?.scrollToEnd({ animated: false })}
                        />
                    ) : (
                        <Banner
                            tone="muted"
                            icon="lock-closed-outline"
                            message="You no longer share a group or an event, so this chat is read-only."
                        />
                    )}
                </View>
            )}
        </View>
    );
}
