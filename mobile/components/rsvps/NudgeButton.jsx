import { describeMoment } from "../../../contract/time";
import { counted } from "../../../contract/words";
import { confirm } from "../../context/dialog";
import { useAction } from "../../hooks/action";
import { nudge, useUnanswered } from "../../hooks/attendees";
import { useNow } from "../../hooks/now";
import { toast } from "../../utils/toast";
import { Button } from "../Button";

export function NudgeButton({ event, className }) {
    const { total, next_nudge_at } = useUnanswered(event).data ?? {};
    const now = useNow();
    const mustWait = Boolean(next_nudge_at) && next_nudge_at > now;

    const [send, isBusy] = useAction(async () => {
        const question = mustWait
            ? {
                  title: "Already nudged",
                  message: `You can nudge again ${describeMoment(next_nudge_at, event.tz)}.`,
                  confirmLabel: "OK",
                  cancelLabel: null,
              }
            : {
                  title: `Nudge ${counted(total, "person", "people")}?`,
                  message:
                      "Those with an account are asked again whether they are coming. You can do this once in 12 hours.",
                  confirmLabel: "Send nudge",
              };
        if (!(await confirm({ ...question, icon: "megaphone-outline" })) || mustWait) return;
        await nudge(event);
        toast.success("Nudge sent");
    });

    if (!total || event.status !== "scheduled") return null;
    return (
        <Button
            label={mustWait ? "Nudged" : `Nudge ${total}`}
            kind="outline"
            isBusy={isBusy}
            onPress={send}
            className={className}
        />
    );
}
