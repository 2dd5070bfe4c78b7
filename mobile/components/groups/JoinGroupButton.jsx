import { useAction } from "../../hooks/action";
import { joinGroup } from "../../hooks/groups";
import { toast } from "../../utils/toast";
import { Button } from "../Button";

export function JoinGroupButton({ group, className }) {
    const [join, isBusy] = useAction(async () => {
        await joinGroup(group.id);
        toast.success(`You joined ${group.name}`);
    });
    return (
        <Button
            label="Join"
            aria-label={`Join ${group.name}`}
            icon="add"
            size="small"
            isBusy={isBusy}
            onPress={join}
            className={className}
        />
    );
}
