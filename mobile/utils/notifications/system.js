import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

/* The phone's own notifications. `notice` is one from the server, or a reminder from the plan. */

const { HIGH, DEFAULT } = Notifications.AndroidImportance;

const CHANNELS = {
    reminders: { name: "Reminders", importance: HIGH },
    updates: { name: "Changes, places and invites", importance: HIGH },
    messages: { name: "Messages", importance: HIGH },
    organizing: { name: "Answers and tasks", importance: DEFAULT },
};

const CHANNEL_OF = {
    reminder_24h: "reminders",
    reminder_1h: "reminders",
    promoted: "updates",
    change: "updates",
    invite: "updates",
    nudge: "updates",
    message: "messages",
    rsvp: "organizing",
    task: "organizing",
};

// An open app shows its toast instead. On Android even `shouldShowList` alone would raise a second banner.
Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: false,
        shouldShowList: false,
        shouldPlaySound: false,
        shouldSetBadge: false,
    }),
});

export async function createChannels() {
    if (Platform.OS !== "android") return;
    for (const [id, channel] of Object.entries(CHANNELS)) {
        await Notifications.setNotificationChannelAsync(id, channel);
    }
}

/** A second one with the same `key` takes the place of the first. */
const handOver = (key, notice, trigger) =>
    Notifications.scheduleNotificationAsync({
        identifier: key,
        // As a string, so that it comes back the same from both systems.
        content: {
            title: notice.title,
            body: notice.body,
            sound: true,
            data: { notice: JSON.stringify(notice) },
        },
        trigger: { ...trigger, channelId: CHANNEL_OF[notice.type] },
    });

export const showNow = (key, notice) => handOver(key, notice);

export const showAt = (key, notice, date) =>
    handOver(key, notice, { type: Notifications.SchedulableTriggerInputTypes.DATE, date });

export const unschedule = (key) => Notifications.cancelScheduledNotificationAsync(key);

export const scheduledKeys = async () =>
    new Set((await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier));

export async function removeAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
}

const noticeIn = ({ request }) => JSON.parse(request.content.data.notice);

/** A scheduled reminder came due while the app was in front. */
export const onArrival = (listener) =>
    Notifications.addNotificationReceivedListener((notification) => listener(noticeIn(notification)));

/** Also reports the tap that started the app. Returns the function that stops listening. */
export function onTap(listener) {
    function open(response) {
        Notifications.clearLastNotificationResponse();
        listener(noticeIn(response.notification));
    }
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) open(launchedBy);
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
}
