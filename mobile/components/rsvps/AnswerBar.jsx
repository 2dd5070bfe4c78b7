import { useState } from "react";
import { View } from "react-native";
import { currentTime } from "../../../contract/time";
import { useConnection } from "../../context/connection";
import { confirm } from "../../context/dialog";
import { useAction } from "../../hooks/action";
import { answerEvent } from "../../hooks/events";
import { haptics } from "../../utils/haptics";
import { toast } from "../../utils/toast";
import { Button } from "../Button";
import { Icon } from "../Icon";
import { Row } from "../Row";
import { Footer } from "../Screen";
import { describeStanding, openAnswers } from "./standing";

const LABELS = { going: "Going", maybe: "Maybe", not_going: "Not going" };
const CHOSEN_KINDS = { going: "going", waitlist: "waiting", maybe: "primary", not_going: "muted" };

function mayLeave({ my_rsvp, counts }) {
    const isHeldUp = my_rsvp?.status === "waitlist";
    if (!isHeldUp && !(my_rsvp?.status === "going" && counts.waitlist > 0)) return true;
    return confirm({
        title: isHeldUp ? "Leave the waitlist?" : "Give up your place?",
        message: `${isHeldUp ? "" : "Others are waiting for it. "}If you come back, you join the end of the waitlist.`,
        confirmLabel: isHeldUp ? "Leave" : "Give it up",
        cancelLabel: "Keep it",
        icon: "hourglass-outline",
        tone: "waiting",
    });
}

/** The tapped button spins at once, and shows a place only when the server has given it. */
export function AnswerBar({ event }) {
    const [sending, setSending] = useState();
    const now = currentTime();
    const { icon, tone, title, note } = describeStanding(event, now);
    const allowed = openAnswers(event, now);
    const status = event.my_rsvp?.status;
    const chosen = status === "waitlist" ? "going" : status;

    const [send] = useAction(async (answer) => {
        if (!useConnection.getState().isOnline) return toast.failure("Answering needs a connection.");
        if (answer !== "going" && !(await mayLeave(event))) return;
        setSending(answer);
        await answerEvent(event.id, answer).finally(() => setSending(undefined));
        haptics.success();
    });

    return (
        <Footer isRaised>
            <Row
                role="status"
                before={<Icon name={icon} size={22} tone={tone} />}
                title={title}
                note={note}
            />
            {allowed.length > 0 && (
                <View className="flex-row flex-wrap gap-2">
                    {Object.entries(LABELS).map(([answer, label]) => (
                        <Button
                            key={answer}
                            label={answer === "going" && status === "waitlist" ? "Waitlisted" : label}
                            kind={answer === chosen ? CHOSEN_KINDS[status] : "outline"}
                            disabled={answer !== chosen && !allowed.includes(answer)}
                            isBusy={sending === answer}
                            onPress={() => send(answer)}
                            className="min-w-[30%] grow"
                        />
                    ))}
                </View>
            )}
        </Footer>
    );
}
