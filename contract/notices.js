import * as z from "zod";
import { line, timestamp } from "./fields.js";

export const NOTICE_TYPES = [
    "reminder_24h",
    "reminder_1h",
    "promoted",
    "change",
    "invite",
    "nudge",
    "rsvp",
    "message",
    "task",
];

export const noticeReply = z.object({
    id: z.string(),
    type: z.enum(NOTICE_TYPES),
    target_type: z.enum(["event", "group", "thread", "task_list"]),
    target_id: z.string(),
    title: z.string(),
    body: z.string(),
    read: z.boolean(),
    round: z.number().nullable().describe("For a reminder: how often its event's start had moved."),
    silent: z.boolean().describe("True when you have switched this type off, so no banner is due."),
    created_at: timestamp,
});

export const preferencesReply = z.object(Object.fromEntries(NOTICE_TYPES.map((type) => [type, z.boolean()])));

export const preferencesInput = preferencesReply.partial();

export const deviceInput = z.object({
    token: line("a device token", { min: 1, max: 255 }),
    platform: z.enum(["ios", "android", "web"], "Choose ios, android or web."),
});
