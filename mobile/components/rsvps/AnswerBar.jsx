import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useConnection } from "../../context/connection";
import { confirm } from "../../context/dialog";
import { useAction } from "../../hooks/action";
import { useAnnouncement } from "../../hooks/announcement";
import { answerEvent } from "../../hooks/events";
import { useNow } from "../../hooks/now";
import { haptics } from "../../utils/haptics";
import { toast } from "../../utils/toast";
import { Button } from "../Button";
import { Icon } from "../Icon";
import { Row } from "../Row";
import { Footer } from "../Screen";
import { answerBehind, ANSWERS, STATUS_LABELS } from "./attendeeWording";
import { describeStanding, hasPlaceToLose, openAnswers } from "./standing";

const CHOSEN_KINDS = { going: "going", waitlist: "waiting", maybe: "primary", not_going: "muted" };

function mayLeave({ my_rsvp, counts }, canReturn) {
    const isWaiting = my_rsvp?.status === "waitlist";
    if (!hasPlaceToLose(my_rsvp?.status, counts) && (canReturn || !my_rsvp)) return true;
    const others = !isWaiting && counts.waitlist > 0 ? "Others are waiting for a place. " : "";
    return confirm({
        title: isWaiting ? "Leave the waitlist?" : "Give up your place?",
        message:
            others +
            (canReturn
                ? "If you come back, you join the end of the waitlist."
                : "Answers have closed, so you cannot change back."),
        confirmLabel: isWaiting ? "Leave" : "Give it up",
        cancelLabel: "Keep it",
        icon: "hourglass-outline",
        tone: "waiting",
    });
}

/** The tapped button spins at once, and shows a place only when the server has given it. */
export function AnswerBar({ event }) {
    const [sending, setSending] = useState();
    const isNarrow = useWindowDimensions().width < 375;
    const now = useNow();
    const { icon, tone, title, note } = describeStanding(event, now);
    useAnnouncement(title);
    const allowed = openAnswers(event, now);
    const status = event.my_rsvp?.status;
    const chosen = answerBehind(status);

    const [send] = useAction(async (answer) => {
        if (!useConnection.getState().isOnline) return toast.failure("Answering needs a connection.");
        const isLeaving = answer !== "going" && answer !== chosen;
        if (isLeaving && !(await mayLeave(event, allowed.includes("going")))) return;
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
                    {ANSWERS.map((answer) => (
                        <Button
                            key={answer}
                            label={
                                answer === "going" && status === "waitlist"
                                    ? "Waitlisted"
                                    : STATUS_LABELS[answer]
                            }
                            kind={answer === chosen ? CHOSEN_KINDS[status] : "outline"}
                            disabled={answer !== chosen && !allowed.includes(answer)}
                            size={isNarrow ? "small" : "medium"}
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
