import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

export const useIsMotionReduced = create(() => false);

const follow = (isReduced) => useIsMotionReduced.setState(isReduced, true);
AccessibilityInfo.isReduceMotionEnabled().then(follow);
AccessibilityInfo.addEventListener("reduceMotionChanged", follow);
