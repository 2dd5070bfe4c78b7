import { eventReply } from "../../contract/events.js";
import { answerInput, attendeesQuery, attendeesReply } from "../../contract/rsvps.js";
import { eventScope, requireJoined } from "../access/scopes.js";
import { viewEvent } from "../events/views.js";
import { idParams } from "../http/params.js";
import { answerEvent } from "./answers.js";
import { listAttendees } from "./attendees.js";

export default async function rsvpRoutes(app) {
    const { read, write } = app.store;

    app.put(
        "/events/:id/rsvp",
        { schema: { params: idParams, body: answerInput, response: { 200: eventReply } } },
        ({ params, body, userId }) =>
            write(
                async (tx) => {
                    await answerEvent(tx, params.id, userId, body.status);
                    return viewEvent(tx, params.id, userId);
                },
                { queue: params.id },
            ),
    );

    app.get(
        "/events/:id/attendees",
        { schema: { params: idParams, querystring: attendeesQuery, response: { 200: attendeesReply } } },
        async ({ params, query, userId }) => {
            const standing = await requireJoined(read(), eventScope(params.id), userId);
            return listAttendees(read(), params.id, query, standing);
        },
    );
}
