import { pageOf, person } from "../../contract/fields";
import { groupReply, memberReply } from "../../contract/groups";
import { eventReachReply, groupReachReply } from "../../contract/visibility";
import { api, withQuery } from "../utils/api";
import { cache, refresh, remember } from "../utils/cache";
import { savePicture } from "../utils/pictures";
import { eventsReply } from "./events";
import { usePagedList, useResource } from "./resource";

const groupsReply = pageOf(groupReply);
const membersReply = pageOf(memberReply);
const peopleReply = pageOf(person);

const pathOf = (id) => `/groups/${id}`;

/** Opens at once with what Home already knows of it. */
export function useGroupDetails(id) {
    const fallbackData = cache.get("/home")?.data?.groups.find((group) => group.id === id);
    return useResource(id ? pathOf(id) : null, groupReply, { fallbackData });
}

export const useGroupEvents = (id, when) => usePagedList(`${pathOf(id)}/events?when=${when}`, eventsReply);

export const useMembers = (id, q) => usePagedList(withQuery(`${pathOf(id)}/members`, { q }), membersReply);

export const useRemovedPeople = (id) => usePagedList(`${pathOf(id)}/removals`, peopleReply);

export const useGroupReach = (id) => useResource(id ? `${pathOf(id)}/reach` : null, groupReachReply);

export const useEventReach = (id) => useResource(id ? `/events/${id}/reach` : null, eventReachReply);

export const useDiscovered = (kind, q) =>
    usePagedList(withQuery(`/discover/${kind}`, { q }), kind === "events" ? eventsReply : groupsReply);

/** Shows the group that the server replied with, and reads again whatever depends on it. */
function keep(group) {
    remember(pathOf(group.id), group);
    refresh("/home", "/discover/", "/events", "/threads", `${pathOf(group.id)}/`);
    return group;
}

export const createGroup = async (details) => keep(await api.post("/groups", details, groupReply));

/** Sends only what differs, so that a new name cannot reopen a group that someone has just made private. */
export async function editGroup(previous, details) {
    const edits = Object.entries(details).filter(([name, value]) => value !== previous[name]);
    return keep(await api.patch(pathOf(previous.id), Object.fromEntries(edits), groupReply));
}

export async function saveCover(id, picture) {
    await savePicture(`${pathOf(id)}/cover`, picture);
    refresh("/home", "/discover/", pathOf(id));
}

export const joinGroup = async (id) => keep(await api.post(`${pathOf(id)}/join`, undefined, groupReply));

export const changeRole = async (id, userId, role) =>
    keep(await api.patch(`${pathOf(id)}/members/${userId}`, { role }, groupReply));

// Each of these can change what is seen of events, chats and tasks too, so everything is read again.
async function deleteAt(path) {
    await api.delete(path);
    refresh();
}

/** Removing oneself is leaving. */
export const removeMember = (id, userId) => deleteAt(`${pathOf(id)}/members/${userId}`);

export const liftRemoval = (id, userId) => deleteAt(`${pathOf(id)}/removals/${userId}`);

export const deleteGroup = (id) => deleteAt(pathOf(id));
