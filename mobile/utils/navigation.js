import { createNavigationContainerRef } from "@react-navigation/native";

/** For navigating from outside a screen, as when a notification is tapped. */
export const navigator = createNavigationContainerRef();

export const startOver = () => navigator.resetRoot({ index: 0, routes: [{ name: "Main" }] });
