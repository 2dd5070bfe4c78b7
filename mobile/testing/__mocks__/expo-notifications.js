import { parseTrigger } from "expo-notifications/build/scheduleNotificationAsync";
import { AppState, Platform } from "react-native";

/*
 * The phone's notification centre, for every test. It follows the package's native code, and triggers go
 * through the package's own parser. Tests look at it and play the user through `notificationCentre`.
 */

export { AndroidImportance } from "expo-notifications/build/NotificationChannelManager.types";
export { SchedulableTriggerInputTypes } from "expo-notifications/build/Notifications.types";

const arrivalListeners = new Set();
const tapListeners = new Set();
const channels = new Map();
let handler;
let lastResponse = null;

export const notificationCentre = {
    permission: { granted: true, canAskAgain: true },
    /** What the user says to the system's question. */
    willAllow: true,
    scheduled: new Map(),
    /** Every banner that has been shown, and those still in the tray. */
    banners: [],
    tray: [],

    /** Shows whatever is scheduled for now or earlier. */
    async ringDue() {
        for (const request of this.scheduled.values()) {
            if (request.trigger.timestamp > Date.now()) continue;
            this.scheduled.delete(request.identifier);
            await present(request);
        }
    },

    tap(request) {
        lastResponse = { notification: { request } };
        for (const listener of tapListeners) listener(lastResponse);
    },
};

async function present(request) {
    if (AppState.currentState === "active") {
        for (const listener of arrivalListeners) listener({ request });
        const { shouldShowBanner, shouldShowList } = await handler.handleNotification({ request });
        if (!shouldShowBanner && !(shouldShowList && Platform.OS === "android")) return;
    }
    if (Platform.OS === "android" && !channels.has(request.trigger.channelId))
        throw new Error("No such channel");
    notificationCentre.banners.push(request);
    notificationCentre.tray.push(request);
}

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
    const request = { identifier, content, trigger: parseTrigger(trigger) };
    if (request.trigger?.type !== "date") return present(request);
    if (request.trigger.timestamp <= Date.now()) throw new Error("The time has passed");
    notificationCentre.scheduled.set(identifier, request);
}

export async function requestPermissionsAsync() {
    notificationCentre.permission = { granted: notificationCentre.willAllow, canAskAgain: false };
    return notificationCentre.permission;
}

const listenIn = (listeners) => (listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
};

export const addNotificationReceivedListener = listenIn(arrivalListeners);
export const addNotificationResponseReceivedListener = listenIn(tapListeners);
export const setNotificationHandler = (given) => void (handler = given);
export const setNotificationChannelAsync = async (id, channel) => channels.set(id, channel);
export const getPermissionsAsync = async () => notificationCentre.permission;
export const getAllScheduledNotificationsAsync = async () => [...notificationCentre.scheduled.values()];
export const cancelScheduledNotificationAsync = async (id) => notificationCentre.scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => notificationCentre.scheduled.clear();
export const dismissAllNotificationsAsync = async () => void (notificationCentre.tray = []);
export const getLastNotificationResponse = () => lastResponse;
export const clearLastNotificationResponse = () => void (lastResponse = null);
