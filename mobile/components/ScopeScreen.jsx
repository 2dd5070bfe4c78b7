import { eventReply } from "../../contract/events";
import { groupReply } from "../../contract/groups";
import { useResource } from "../hooks/resource";
import { Header } from "./Header";
import { Screen } from "./Screen";
import { Pending } from "./States";

const REPLIES = { event: eventReply, group: groupReply };

/** A screen for one side of an event or a group. `Content` takes `{ scope, canManage }`. */
export function ScopeScreen({ title, params: { scopeType: type, scopeId: id }, Content }) {
    const resource = useResource(`/${type}s/${id}`, REPLIES[type]);
    const { data } = resource;
    return (
        <Screen scrolls={!data} header={<Header eyebrow={data?.title ?? data?.name} title={title} />}>
            {data ? (
                <Content scope={{ type, id }} canManage={data.can_manage} />
            ) : (
                <Pending resource={resource} />
            )}
        </Screen>
    );
}
