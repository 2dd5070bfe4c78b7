import { changedDetails } from "../../../contract/events";
import { freePlaces, INTERESTED, promotionsAt } from "../../../contract/rsvps";
import { counted } from "../../../contract/words";

const people = (count) => counted(count, "person", "people");

/** Everyone who means to come is told of a change, except the one who makes it. */
export function describeWhoIsTold({ counts, my_rsvp }) {
    const interested = INTERESTED.reduce((sum, status) => sum + counts[status], 0);
    const told = interested - Number(INTERESTED.includes(my_rsvp?.status));
    return told > 0 && `${people(told)} will be told.`;
}

/** What saving `edits` will do to those who have answered, or "" for nothing. */
export function describeConsequences(event, edits) {
    const edited = { ...event, ...edits };
    const promoted = promotionsAt(edited.capacity, event.counts);
    const isOverfull = "capacity" in edits && freePlaces(edited.capacity, event.counts.going) < 0;
    return [
        promoted > 0 && `${people(promoted)} will move to Going.`,
        isOverfull &&
            `All ${event.counts.going} keep their place. Nobody moves up until fewer than ${edited.capacity} are going.`,
        changedDetails(event, edited).length > 0 && describeWhoIsTold(event),
    ]
        .filter(Boolean)
        .join(" ");
}
