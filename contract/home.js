import * as z from "zod";
import { eventReply } from "./events.js";
import { groupReply } from "./groups.js";
import { invitePreviewReply } from "./invites.js";

export const homeReply = z.object({
    events: z.array(eventReply),
    next: z.string().nullable(),
    groups: z.array(groupReply.extend({ unread: z.number() })),
    invites: z.array(invitePreviewReply),
    unread: z.object({ notices: z.number(), messages: z.number() }),
});
