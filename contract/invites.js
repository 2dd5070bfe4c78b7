import * as z from "zod";
import { email, id, scopeType, timestamp } from "./fields.js";
import { LIMITS } from "./limits.js";

export const inviteCode = z.string().regex(/^[A-Za-z0-9]{12}$/);

export const inviteInput = z
    .object({
        target_type: scopeType,
        target_id: id,
        link: z.literal(true).optional(),
        emails: z
            .array(email)
            .min(1, "Enter at least one address.")
            .max(LIMITS.inviteAddresses, `Invite at most ${LIMITS.inviteAddresses} addresses at a time.`)
            .optional(),
        group_id: id.optional(),
    })
    .refine(({ link, emails, group_id }) => [link, emails, group_id].filter(Boolean).length === 1, {
        path: ["link"],
        error: "Give one of link, emails and group_id.",
    });

export const shareLinkReply = z.object({
    id: z.string(),
    code: z.string(),
    url: z.string(),
    expires_at: timestamp,
});

export const invitedReply = z.object({ invited: z.number() });

export const inviteTargetReply = z.object({ target_type: scopeType, target_id: z.string() });

export const invitePreviewReply = inviteTargetReply.extend({
    code: z.string(),
    title: z.string(),
    starts_at: timestamp.nullable(),
    tz: z.string().nullable(),
    inviter_name: z.string(),
    status: z.enum(["pending", "accepted", "declined"]),
    is_personal: z.boolean().describe("False for a share link."),
    expires_at: timestamp,
});
