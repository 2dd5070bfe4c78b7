import { statusAt } from "../../../contract/events";
import { freePlaces } from "../../../contract/rsvps";
import { ordinal } from "../../../contract/words";

export const isFull = (event) => freePlaces(event.capacity, event.counts.going) <= 0;

const isPastDeadline = (event, now) =>
    event.rsvp_closes_at !== null && event.rsvp_closes_at <= now && !event.can_manage;

/** The answers that the server would take from this person now. */
export function openAnswers(event, now) {
    if (statusAt(event, now) !== "scheduled") return [];
    return isPastDeadline(event, now) ? ["not_going"] : ["going", "maybe", "not_going"];
}

/** Where this person stands, in words. */
export function describeStanding(event, now) {
    const status = statusAt(event, now);
    if (status === "cancelled")
        return { icon: "close-circle-outline", tone: "danger", title: "This event was cancelled" };
    if (status === "ended") return { icon: "flag-outline", tone: "muted", title: "This event has ended" };

    const mine = event.my_rsvp?.status;
    if (mine === "waitlist") {
        const title = `You are ${ordinal(event.my_rsvp.position)} on the waitlist`;
        return {
            icon: "hourglass-outline",
            tone: "waiting",
            title,
            note: "We will tell you when a place is yours.",
        };
    }
    const closed = isPastDeadline(event, now) && "Answers have closed. You can still say Not going.";
    if (mine === "going")
        return { icon: "checkmark-circle-outline", tone: "going", title: "You are going", note: closed };

    const note = closed || (isFull(event) && "It is full. Going puts you on the waitlist.");
    const title = { maybe: "You said maybe", not_going: "You are not going" }[mine] ?? "Are you going?";
    return { icon: "help-circle-outline", tone: mine ? "muted" : "accent", title, note };
}
