import { useNavigation } from "@react-navigation/native";
import { ScrollView, View } from "react-native";
import { Avatar } from "../Avatar";
import { Badge } from "../Badge";
import { Tap } from "../Tap";
import { Text } from "../Text";

/** Home's row of my groups. */
export function GroupStrip({ groups }) {
    const navigation = useNavigation();
    if (groups.length === 0) return null;
    return (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-4 mb-3 grow-0">
            <View role="group" aria-label="My groups" className="flex-row gap-2 px-4">
                {groups.map(({ id, name, cover_url, unread }) => (
                    <Tap
                        key={id}
                        label={unread > 0 ? `${name}, ${unread} unread` : name}
                        onPress={() => navigation.navigate("Group", { id })}
                        className="min-h-11 max-w-64 flex-row items-center gap-2 rounded-full border border-line bg-page py-1 pl-1.5 pr-3.5"
                    >
                        <Avatar name={name} url={cover_url} size={32} />
                        <Text variant="smallStrong" numberOfLines={1} className="shrink">
                            {name}
                        </Text>
                        <Badge count={unread} />
                    </Tap>
                ))}
            </View>
        </ScrollView>
    );
}
