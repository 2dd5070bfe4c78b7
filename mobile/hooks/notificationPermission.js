import AsyncStorage from "@react-native-async-storage/async-storage";
import useSWR from "swr";
import { confirm } from "../context/dialog";
import { refresh } from "../utils/cache";
import { permission } from "../utils/notifications/permission";

const KEY = "notification-permission";
const HAS_ASKED = "turnout.askedToNotify";

/** "granted", "askable" or "denied". Like all else, it is read again on a return from the system's settings. */
export const useNotificationPermission = () => useSWR(KEY, permission.read, { dedupingInterval: 0 }).data;

export async function requestPermission() {
    await permission.request();
    await refresh(KEY, "/reminders");
}

/** Gives the reason before the system's own question, which iOS puts only once. After a no, buttons remain. */
export async function offerNotificationsOnce() {
    if (!permission.asksUnprompted || (await permission.read()) !== "askable") return;
    if (await AsyncStorage.getItem(HAS_ASKED)) return;
    await AsyncStorage.setItem(HAS_ASKED, "yes");
    const isWanted = await confirm({
        icon: "alarm-outline",
        title: "Want a reminder?",
        message: permission.reason,
        confirmLabel: "Continue",
        cancelLabel: "Not now",
    });
    if (isWanted) await requestPermission();
}
