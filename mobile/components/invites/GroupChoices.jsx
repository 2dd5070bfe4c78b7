import { counted } from "../../../contract/words";
import { confirm } from "../../context/dialog";
import { useAction } from "../../hooks/action";
import { useEventDetails } from "../../hooks/events";
import { useHome } from "../../hooks/home";
import { inviteGroup } from "../../hooks/invites";
import { toast } from "../../utils/toast";
import { Avatar } from "../Avatar";
import { Button } from "../Button";
import { Row } from "../Row";
import { Empty, Pending } from "../States";
import { Text } from "../Text";
import { describeInvited } from "./wording";

/** The groups that can be invited to an event: its own, and those that this person organizes. */
export function GroupChoices({ target, onSent }) {
    const home = useHome();
    const ownGroupId = useEventDetails(target.id).data?.group_id;
    if (!home.data) return <Pending resource={home} />;

    const groups = home.data.groups.filter((group) => group.can_manage || group.id === ownGroupId);
    if (groups.length === 0) {
        return (
            <Empty
                icon="people-outline"
                title="No group to invite"
                message="Groups that you organize appear here. Until then, share a link."
            />
        );
    }
    return (
        <>
            <Text variant="small" tone="muted">
                Each current member gets an invite of their own.
            </Text>
            {groups.map((group) => (
                <GroupChoice key={group.id} target={target} group={group} onSent={onSent} />
            ))}
        </>
    );
}

function GroupChoice({ target, group, onSent }) {
    const [send, isSending] = useAction(async () => {
        const isSure = await confirm({
            title: `Invite ${group.name}?`,
            message: "Members who have answered or hold an invite are not asked again.",
            confirmLabel: "Send invites",
            icon: "people-outline",
        });
        if (!isSure) return;
        toast.success(describeInvited(await inviteGroup(target, group.id)));
        onSent();
    });
    return (
        <Row
            before={<Avatar name={group.name} url={group.cover_url} size={40} />}
            title={group.name}
            note={counted(group.member_count, "member")}
        >
            <Button
                label="Invite"
                aria-label={`Invite ${group.name}`}
                size="small"
                isBusy={isSending}
                onPress={send}
            />
        </Row>
    );
}
