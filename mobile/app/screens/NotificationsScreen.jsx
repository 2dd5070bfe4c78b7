import { Button, IconButton } from "../../components/Button";
import { Header } from "../../components/Header";
import { List } from "../../components/List";
import { NoticeCard } from "../../components/notices/NoticeCard";
import { Screen } from "../../components/Screen";
import { Empty } from "../../components/States";
import { useAction } from "../../hooks/action";
import { useHome } from "../../hooks/home";
import { markAllRead, useNotices } from "../../hooks/notices";

export default function NotificationsScreen({ navigation }) {
    const notices = useNotices();
    const unread = useHome().data?.unread.notices;
    const [readAll] = useAction(markAllRead);
    return (
        <Screen
            header={
                <Header eyebrow={unread > 0 ? `${unread} unread` : "Your news"} title="Notifications">
                    {unread > 0 && (
                        <IconButton label="Mark all as read" icon="checkmark-done" onPress={readAll} />
                    )}
                </Header>
            }
        >
            <List
                list={notices}
                rowHeight={90}
                renderItem={(notice) => <NoticeCard notice={notice} />}
                empty={
                    <Empty
                        icon="notifications-outline"
                        title="Nothing new"
                        message="Reminders, invites and changes to your events will be here."
                    >
                        <Button
                            label="Find an event"
                            kind="outline"
                            onPress={() => navigation.popTo("Main", { screen: "Discover" })}
                        />
                    </Empty>
                }
            />
        </Screen>
    );
}
