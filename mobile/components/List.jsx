import { LegendList } from "@legendapp/list/react-native";
import { View } from "react-native";
import { useAction } from "../hooks/action";
import { useBottomSpace } from "./Screen";
import { Pending } from "./States";

/**
 * Shows a `usePagedList`, or anything with `items`, `error` and `reload`: loading, error, `empty`, rows and
 * further pages. `renderItem(item, index)` gives a row. Pass `extraData` for whatever else the rows depend on.
 */
export function List({
    list,
    renderItem,
    keyOf = (item) => item.id,
    header,
    footer,
    empty,
    gap = 12,
    rowHeight = 72,
    ...props
}) {
    const paddingBottom = useBottomSpace();
    const [pull, isPulled] = useAction(list.reload);
    return (
        <LegendList
            data={list.items ?? []}
            keyExtractor={keyOf}
            renderItem={({ item, index }) => (
                <View style={{ paddingBottom: gap }}>{renderItem(item, index)}</View>
            )}
            estimatedItemSize={rowHeight + gap}
            recycleItems={false}
            ListHeaderComponent={header}
            ListFooterComponent={footer}
            ListEmptyComponent={list.items ? empty : <Pending resource={list} />}
            onEndReached={() => list.loadMore?.()}
            onRefresh={pull}
            refreshing={isPulled}
            keyboardShouldPersistTaps="handled"
            style={{ flex: 1 }}
            contentContainerStyle={{ paddingLeft: 16, paddingRight: 16, paddingBottom }}
            {...props}
        />
    );
}
