import { List } from "../List";
import { SectionLabel } from "../Row";
import { EventCard } from "./EventCard";

/** Event cards, with a label wherever `periodOf(event)` changes. */
export function EventList({ list, periodOf, ...props }) {
    const periods = list.items?.map(periodOf) ?? [];
    return (
        <List
            list={list}
            extraData={periods.join()}
            rowHeight={150}
            renderItem={(event, index) => (
                <>
                    {periods[index] !== periods[index - 1] && (
                        <SectionLabel className="pb-3 pt-1">{periods[index]}</SectionLabel>
                    )}
                    <EventCard event={event} />
                </>
            )}
            {...props}
        />
    );
}
