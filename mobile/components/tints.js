import { useScheme } from "../hooks/colors";
import { ON_TINT } from "../theme";

const TINTS = {
    accent: "border-accent/20 bg-accent/10",
    going: "border-going/20 bg-going/10",
    waiting: "border-waiting/20 bg-waiting/10",
    danger: "border-danger/20 bg-danger/10",
    muted: "border-muted/20 bg-muted/10",
};

/** A tone's tinted surface, as classes, and the colour of text on it. */
export function useTint(tone) {
    return { surface: TINTS[tone], color: ON_TINT[useScheme()][tone] };
}
