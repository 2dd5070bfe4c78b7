import * as z from "zod";
import { cents, pageOf, pageQuery, person, searchText, timestamp } from "./fields.js";

export const RSVP_STATUSES = ["going", "waitlist", "maybe", "not_going"];

/** Those who still mean to come: they count as joined and are told of changes. */
export const INTERESTED = ["going", "waitlist", "maybe"];

/** Those who get reminders. */
export const EXPECTED = ["going", "maybe"];

export const answer = z.enum(["going", "maybe", "not_going"], "Answer going, maybe or not_going.");

export const answerInput = z.object({ status: answer });

/** Places that can be given out now. Below zero only after the capacity was lowered. */
export const freePlaces = (capacity, going) => (capacity === null ? Infinity : capacity - going);

export const countsReply = z.object({
    going: z.number(),
    maybe: z.number(),
    not_going: z.number(),
    waitlist: z.number(),
});

export const myRsvpReply = z.object({
    status: z.enum(RSVP_STATUSES),
    position: z.number().nullable(),
    paid: z.boolean(),
    paid_cents: z.number(),
});

export const attendeesQuery = pageQuery.extend({
    status: z.enum(RSVP_STATUSES, "Choose going, waitlist, maybe or not_going.").optional(),
    q: searchText,
});

export const attendeeEditInput = z
    .object({ status: answer, paid: z.boolean(), paid_cents: cents, checked_in: z.boolean() })
    .partial();

export const attendeeReply = person.extend({
    status: z.enum(RSVP_STATUSES),
    position: z.number().nullable(),
    updated_at: timestamp,
    promoted_at: timestamp.nullable(),
    paid: z.boolean().optional(),
    paid_cents: z.number().optional(),
    checked_in: z.boolean().optional(),
});

export const attendeesReply = pageOf(attendeeReply).extend({
    paid_total_cents: z.number().optional(),
    checked_in_total: z.number().optional(),
});
