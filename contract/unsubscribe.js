import * as z from "zod";
import { NOTICE_TYPES } from "./notices.js";

export const subscriptionReply = z.object({ type: z.enum(NOTICE_TYPES), enabled: z.boolean() });
