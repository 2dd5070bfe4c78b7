import { View } from "react-native";
import { Header } from "./Header";

/** The large header of the screens that someone meets first. */
export function Welcome({ title, accent }) {
    return (
        <View className="pb-4 pt-8">
            <Header hasBack={false} variant="hero" eyebrow="Turnout" title={title} accent={accent} />
            <View className="ml-4 h-0.5 w-24 bg-accent" />
        </View>
    );
}
