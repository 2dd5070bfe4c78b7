const STATES = { granted: "granted", default: "askable" };

/** Browsers with no notifications at all, such as Safari on an iPhone, count as having refused. */
export const permission = {
    read: async () => STATES[window.Notification?.permission] ?? "denied",
    request: async () => STATES[await Notification.requestPermission()] ?? "denied",
    reason: "Allow notifications, and this browser reminds you while Turnout is open in a tab.",
    deniedHint:
        "This browser shows no notifications from Turnout. Allow them in its settings for this site. Notices still appear in the app.",
    // A page cannot open the browser's settings, and is expected to ask only from a button of its own.
    openSettings: null,
    asksUnprompted: false,
};
