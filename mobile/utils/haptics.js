import * as Haptics from "expo-haptics";

export const haptics = {
    tap: () => Haptics.selectionAsync(),
    success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    failure: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};
