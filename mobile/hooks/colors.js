import { useColorScheme } from "react-native";
import { COLORS } from "../theme";

export const useScheme = () => (useColorScheme() === "dark" ? "dark" : "light");

/** For the props that take a colour and not a class. */
export const useColors = () => COLORS[useScheme()];
