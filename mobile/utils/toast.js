import Toast from "react-native-toast-message";
import { haptics } from "./haptics";

export const toast = {
    success(message) {
        haptics.success();
        Toast.show({ type: "success", text1: message });
    },
    failure(message) {
        haptics.failure();
        Toast.show({ type: "failure", text1: message, visibilityTime: 6000 });
    },
    /** News from elsewhere. A tap runs `onPress`. */
    news(message, onPress) {
        Toast.show({ type: "news", text1: message, props: { onPress } });
    },
};
