import * as Notifications from "expo-notifications";
import { Linking } from "react-native";

/** Android 13 reports "denied" before it has ever asked, so only `canAskAgain` tells the two apart. */
const stateOf = ({ granted, canAskAgain }) => (granted ? "granted" : canAskAgain ? "askable" : "denied");

/** Whether the system may show this app's notifications: "granted", "askable" or "denied". */
export const permission = {
    read: async () => stateOf(await Notifications.getPermissionsAsync()),
    request: async () => stateOf(await Notifications.requestPermissionsAsync()),
    reason: "Allow notifications, and this phone reminds you even while Turnout is closed.",
    deniedHint: "Notifications are off for Turnout on this phone. Notices still appear in the app.",
    openSettings: () => Linking.openSettings(),
    asksUnprompted: true,
};
