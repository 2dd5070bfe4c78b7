import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { IconButton } from "./Button";
import { Text } from "./Text";

/** After a reload or a link there may be nothing to go back to but Home. */
export function BackButton() {
    const navigation = useNavigation();
    const goBack = () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace("Main"));
    return <IconButton label="Back" icon="chevron-back" onPress={goBack} />;
}

/** A blue `eyebrow` over a slanted `title`, whose `accent` word is blue. Children are buttons on the right. */
export function Header({
    eyebrow,
    title,
    accent,
    hasBack = true,
    variant = hasBack ? "header" : "display",
    children,
}) {
    return (
        <View className="flex-row items-center gap-2.5 px-4 pb-3 pt-4">
            {hasBack && <BackButton />}
            <View className="flex-1">
                {Boolean(eyebrow) && (
                    <Text variant="eyebrow" tone="accent" numberOfLines={1}>
                        {eyebrow}
                    </Text>
                )}
                {Boolean(title) && (
                    <Text
                        role="heading"
                        aria-level={1}
                        variant={variant}
                        numberOfLines={2}
                        maxFontSizeMultiplier={1.4}
                    >
                        {title}
                        {accent && (
                            <Text variant={variant} tone="accent">
                                {` ${accent}`}
                            </Text>
                        )}
                    </Text>
                )}
            </View>
            {children}
        </View>
    );
}
