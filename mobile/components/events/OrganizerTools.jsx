import { useNavigation } from "@react-navigation/native";
import { confirm } from "../../context/dialog";
import { useAction } from "../../hooks/action";
import { cancelEvent } from "../../hooks/events";
import { toast } from "../../utils/toast";
import { Card } from "../Card";
import { Row } from "../Row";
import { describeWhoIsTold } from "./consequences";

export function OrganizerTools({ event }) {
    const navigation = useNavigation();
    const [cancel] = useAction(async () => {
        const isSure = await confirm({
            title: `Cancel ${event.title}?`,
            message: [describeWhoIsTold(event), "This cannot be undone."].filter(Boolean).join(" "),
            confirmLabel: "Yes, cancel it",
            cancelLabel: "Keep it",
            icon: "close-circle-outline",
            tone: "danger",
        });
        if (!isSure) return;
        await cancelEvent(event.id);
        toast.success("Event cancelled");
    });
    return (
        <Card className="py-2">
            <Row
                icon="copy-outline"
                title="Duplicate"
                onPress={() => navigation.navigate("EventForm", { copyOf: event.id })}
            />
            {event.status === "scheduled" && (
                <Row icon="close-circle-outline" tone="danger" title="Cancel event" onPress={cancel} />
            )}
        </Card>
    );
}
