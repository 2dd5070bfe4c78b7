import { eventReply } from "../../contract/events";
import { pageOf } from "../../contract/fields";
import { attendeesReply } from "../../contract/rsvps";
import { api } from "../utils/api";
import { cache, refresh, remember } from "../utils/cache";
import { useResource } from "./resource";
import { useSocketEvent } from "./socket";

export const eventsReply = pageOf(eventReply);

const pathOf = (id) => `/events/${id}`;

/** Opens at once with what Home already knows of it. */
export function useEventDetails(id) {
    const fallbackData = cache.get("/home")?.data?.events.find((event) => event.id === id);
    return useResource(id ? pathOf(id) : null, eventReply, { fallbackData });
}

export const useFirstGoing = (event, limit) =>
    useResource(
        event.has_joined ? `${pathOf(event.id)}/attendees?status=going&limit=${limit}` : null,
        attendeesReply,
    );

/** Shows the event that the server replied with, and reads again the lists that hold it. */
function keep(event) {
    remember(pathOf(event.id), event);
    refresh("/home", "/events?", "/groups/", "/discover/", "/reminders", `${pathOf(event.id)}/`);
    return event;
}

export const createEvent = async (details) => keep(await api.post("/events", details, eventReply));

export const editEvent = async (id, edits) => keep(await api.patch(pathOf(id), edits, eventReply));

export const answerEvent = async (id, status) =>
    keep(await api.put(`${pathOf(id)}/rsvp`, { status }, eventReply));

/** Someone else's answer can move my place in the queue, so the event is read again and not just patched. */
export function useLiveEvents() {
    const catchUp = ({ event_id }) => refresh(pathOf(event_id), "/home", "/groups/");
    useSocketEvent("rsvp:changed", catchUp);
    useSocketEvent("event:changed", catchUp);
}
