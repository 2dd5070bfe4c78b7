import Toast from "react-native-toast-message";
import { haptics } from "./haptics";

const FRESH_MILLISECONDS = 1000;
let latest;

function show(options) {
    latest = { options, shownAt: Date.now() };
    Toast.show(options);
}

/** A sheet has its own host, so a toast given as it closes must be shown again by the host underneath. */
export function repeatFreshToast() {
    if (latest && Date.now() - latest.shownAt < FRESH_MILLISECONDS) Toast.show(latest.options);
}

export const toast = {
    success(message) {
        haptics.success();
        show({ type: "success", text1: message });
    },
    failure(message) {
        haptics.failure();
        show({ type: "failure", text1: message, visibilityTime: 6000 });
    },
    /** News from elsewhere. A tap runs `onPress`. */
    news(message, onPress) {
        show({ type: "news", text1: message, props: { onPress } });
    },
};
