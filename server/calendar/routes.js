import { CALENDAR_FILE } from "../../contract/files.js";
import { sendEventFile } from "../events/download.js";
import { viewEvent } from "../events/views.js";
import { idParams } from "../http/params.js";
import { writeCalendarFile } from "./entry.js";

export default async function calendarRoutes(app) {
    app.get(
        "/events/:id/calendar.ics",
        { schema: { params: idParams } },
        async ({ params, userId }, reply) => {
            const event = await viewEvent(app.store.read(), params.id, userId);
            return sendEventFile(
                reply,
                event,
                CALENDAR_FILE,
                await writeCalendarFile(event, app.settings.publicUrl),
            );
        },
    );
}
