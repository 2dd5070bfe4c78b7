import { statusAt } from "../../../contract/events";
import { freePlaces, isPastDeadline } from "../../../contract/rsvps";
import { ordinal } from "../../../contract/words";
import { ANSWERS } from "./attendeeWording";

export const isFull = (event) => freePlaces(event.capacity, event.counts.going) <= 0;

/** Whether another answer would cost a place that cannot simply be taken back. */
export const hasPlaceToLose = (status, counts) =>
    status === "waitlist" || (status === "going" && counts.waitlist > 0);

const isClosed = (event, now) => isPastDeadline(event, now) && !event.can_manage;

/** The answers that the server would take from this person now. */
export function openAnswers(event, now) {
    if (statusAt(event, now) !== "scheduled" || event.is_removed) return [];
    return isClosed(event, now) ? ["not_going"] : ANSWERS;
}

/** Nobody is asked to answer their own event, or one that they have only come across. */
export const needsAnswer = (event, userId, now) =>
    !event.my_rsvp &&
    event.has_joined &&
    event.host_id !== userId &&
    openAnswers(event, now).includes("going");

/** Where this person stands, in words. */
export function describeStanding(event, now) {
    const status = statusAt(event, now);
    if (status === "cancelled")
        return { icon: "close-circle-outline", tone: "danger", title: "This event was cancelled" };
    if (status === "ended") return { icon: "flag-outline", tone: "muted", title: "This event has ended" };
    if (event.is_removed) {
        return {
            icon: "remove-circle-outline",
            tone: "danger",
            title: "An organizer removed you",
            note: "Ask them to let you back in.",
        };
    }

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
    const closed =
        isClosed(event, now) &&
        `Answers have closed.${mine === "not_going" ? "" : " You can still say Not going."}`;
    if (mine === "going")
        return { icon: "checkmark-circle-outline", tone: "going", title: "You are going", note: closed };

    const note = closed || (isFull(event) && "It is full. Going puts you on the waitlist.");
    const title = { maybe: "You said maybe", not_going: "You are not going" }[mine] ?? "Are you going?";
    return { icon: "help-circle-outline", tone: mine ? "muted" : "accent", title, note };
}
