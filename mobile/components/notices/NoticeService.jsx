import { useEffect, useRef } from "react";
import { AppState, Platform } from "react-native";
import { useSession } from "../../context/session";
import { openNotice, refreshNotices, useReminderPlan } from "../../hooks/notices";
import { offerNotificationsOnce } from "../../hooks/notificationPermission";
import { isWatchingThread } from "../../hooks/reading";
import { useSocketEvent } from "../../hooks/socket";
import { api } from "../../utils/api";
import { refresh } from "../../utils/cache";
import { navigator } from "../../utils/navigation";
import { pushGateway } from "../../utils/notifications/pushGateway";
import { catchUpOnNotices, followPlan, syncWhileClosed } from "../../utils/notifications/sync";
import { toast } from "../../utils/toast";

/** Nobody is waiting on these, and the next connection or sync does them again. */
const quietly = (work) => work.catch(() => {});

/** Turns the server's notices and plan into toasts and notifications, for as long as someone is signed in. */
export function NoticeService() {
    const userId = useSession((session) => session.userId);
    const plannedEvents = useRef(null);

    useReminderPlan(undefined, {
        onSuccess({ items }) {
            quietly(followPlan(userId, items));
            // An event that is new to the plan has just been answered. The first plan is only the launch.
            const before = plannedEvents.current;
            plannedEvents.current = new Set(items.map(({ target_id }) => target_id));
            if (before && items.some(({ target_id }) => !before.has(target_id))) offerNotificationsOnce();
        },
    });

    useEffect(() => pushGateway.onReceive(showToast), []);
    useEffect(() => pushGateway.onOpen(openOnceReady), []);
    useEffect(() => {
        quietly(registerDevice());
        quietly(syncWhileClosed());
        quietly(catchUpOnNotices(userId));
    }, [userId]);

    useSocketEvent("connect", () => {
        quietly(registerDevice());
        quietly(catchUpOnNotices(userId));
    });
    useSocketEvent("notice:new", (notice) => {
        quietly(pushGateway.deliver(userId, notice));
        refreshNotices();
        if (notice.target_type === "event") refresh("/reminders");
    });
    useSocketEvent("notice:read", refreshNotices);

    // One last look on leaving, for an answer given on another device while this one was open.
    useEffect(() => {
        const leaving = AppState.addEventListener(
            "change",
            (state) => state === "background" && refresh("/reminders"),
        );
        return () => leaving.remove();
    }, []);

    return null;
}

const registerDevice = async () =>
    api.put("/me/device", { token: await pushGateway.register(), platform: Platform.OS });

function showToast(notice) {
    if (notice.type === "message" && isWatchingThread(notice.target_id)) return;
    toast.news(notice.body, () => openNotice(notice));
}

/** The tap that starts the app is reported before there are screens to go to. */
function openOnceReady(notice) {
    if (navigator.isReady()) return openNotice(notice);
    const stopWaiting = navigator.addListener("ready", () => {
        stopWaiting();
        openNotice(notice);
    });
}
