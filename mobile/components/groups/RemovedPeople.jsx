import { useAction } from "../../hooks/action";
import { liftRemoval, useRemovedPeople } from "../../hooks/groups";
import { toast } from "../../utils/toast";
import { Avatar } from "../Avatar";
import { Button } from "../Button";
import { List } from "../List";
import { Row } from "../Row";
import { Empty } from "../States";

export function RemovedPeople({ group }) {
    const empty = (
        <Empty
            icon="people-outline"
            title="Nobody is kept out"
            message="People you remove are listed here, so that you can let them back."
        />
    );
    return (
        <List
            list={useRemovedPeople(group.id)}
            keyOf={(person) => person.user_id}
            gap={4}
            empty={empty}
            renderItem={(person) => <RemovedPerson group={group} person={person} />}
        />
    );
}

function RemovedPerson({ group, person: { user_id, display_name: name, avatar_url } }) {
    const [lift, isBusy] = useAction(async () => {
        await liftRemoval(group.id, user_id);
        toast.success(`${name} can ${group.visibility === "open" ? "join" : "use a share link"} again`);
    });
    return (
        <Row before={<Avatar name={name} url={avatar_url} size={40} />} title={name}>
            <Button
                label="Let back"
                aria-label={`Let back ${name}`}
                kind="outline"
                size="small"
                isBusy={isBusy}
                onPress={lift}
            />
        </Row>
    );
}
