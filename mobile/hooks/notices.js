import { homeReply } from "../../contract/home";
import { noticesReply, preferencesReply } from "../../contract/notices";
import { planReply } from "../../contract/reminders";
import { api, withQuery } from "../utils/api";
import { cache, refresh, remember } from "../utils/cache";
import { navigator } from "../utils/navigation";
import { toast } from "../utils/toast";
import { usePagedList, useResource } from "./resource";

const PREFERENCES = "/me/notify-prefs";

const SCREEN_OF = { event: "Event", group: "Group", thread: "Chat", task_list: "TaskList" };

export const useNotices = () => usePagedList("/notices", noticesReply);

/** The list, and Home for the bell's count. */
export const refreshNotices = () => refresh("/notices", "/home");

/** My coming reminders for one event, or for all. */
export const useReminderPlan = (eventId, options) =>
    useResource(withQuery("/reminders", { event_id: eventId }), planReply, options);

export const usePreferences = () => useResource(PREFERENCES, preferencesReply);

/** The switch moves at once, and moves back if the server does not take it. */
export async function setPreference(type, isOn) {
    const show = (value) => remember(PREFERENCES, (held) => ({ ...held, [type]: value }));
    show(isOn);
    try {
        await api.patch(PREFERENCES, { [type]: isOn });
        refresh("/reminders");
    } catch (error) {
        show(!isOn);
        toast.failure(error.message);
    }
}

export async function markAllRead() {
    await api.post("/notices/read");
    await refreshNotices();
}

/** Goes to what a notice or a scheduled reminder is about. If it cannot be marked read, it stays unread. */
export async function openNotice({ id, read, type, target_type, target_id }) {
    if (id && !read) markRead(id).catch(() => {});
    const invite = ["invite", "nudge"].includes(type) && (await findInvite(target_id));
    if (invite) navigator.navigate("Invite", { code: invite.code });
    else navigator.navigate(SCREEN_OF[target_type], { id: target_id });
}

export async function markRead(id) {
    await api.post(`/notices/${id}/read`);
    await refreshNotices();
}

/** Until an invite is accepted, its preview may be all that the person can see of its target. */
async function findInvite(targetId) {
    const home = await api.get("/home", homeReply).catch(() => cache.get("/home")?.data);
    return home?.invites.find(({ target_id }) => target_id === targetId);
}
