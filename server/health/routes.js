import { sql } from "kysely";
import * as z from "zod";

const healthReply = z.object({ status: z.literal("ok"), sends_mail: z.boolean() });

export default async function healthRoutes(app) {
    app.get("/health", { config: { public: true }, schema: { response: { 200: healthReply } } }, async () => {
        await sql`select 1`.execute(app.store.read().db);
        return { status: "ok", sends_mail: Boolean(app.settings.smtpUrl) };
    });
}
