import { LegendList } from "@legendapp/list/react-native";
import { MessageRow } from "./MessageRow";

const FILL = { flex: 1 };

/** Opens at the "new messages" marker, or else at the end. It starts afresh when the marker moves. */
export function MessageList({ rows, thread, loadOlder, ref }) {
    const marker = rows.findIndex((row) => row.isFirstNew);
    return (
        <LegendList
            key={rows[marker]?.key}
            ref={ref}
            role="log"
            aria-label="Messages"
            data={rows}
            extraData={thread.can_moderate}
            keyExtractor={(row) => row.key}
            renderItem={({ item }) => <MessageRow row={item} thread={thread} />}
            estimatedItemSize={72}
            recycleItems={false}
            {...(marker < 0 ? { initialScrollAtEnd: true } : { initialScrollIndex: marker })}
            alignItemsAtEnd
            maintainScrollAtEnd
            maintainVisibleContentPosition
            onStartReached={loadOlder}
            keyboardShouldPersistTaps="handled"
            style={FILL}
        />
    );
}
