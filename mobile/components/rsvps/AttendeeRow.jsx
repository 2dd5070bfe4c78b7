import { useState } from "react";
import { View } from "react-native";
import { describeAmount } from "../../../contract/money";
import { confirm } from "../../context/dialog";
import { useAction } from "../../hooks/action";
import { editAttendee, letBackIn } from "../../hooks/attendees";
import { haptics } from "../../utils/haptics";
import { toast } from "../../utils/toast";
import { Avatar } from "../Avatar";
import { Button } from "../Button";
import { MessageButton } from "../chat/MessageButton";
import { Icon } from "../Icon";
import { Row } from "../Row";
import { Tap } from "../Tap";
import { describeAttendee, isPaidNotGoing } from "./attendeeWording";

const face = ({ display_name, avatar_url }) => <Avatar name={display_name} url={avatar_url} />;

/** A member can write to the person. An organizer marks them, or taps the name for more. */
export function AttendeeRow({ event, attendee, withStatus, onOpen }) {
    const { user_id, display_name: name, status } = attendee;
    const canOpen = event.can_manage && user_id !== null;
    return (
        <View className="flex-row items-center gap-2">
            <View className="flex-1">
                <Row
                    before={face(attendee)}
                    title={name}
                    note={describeAttendee(attendee, event, withStatus)}
                    noteTone={isPaidNotGoing(attendee) ? "waiting" : "muted"}
                    onPress={canOpen ? () => onOpen(attendee) : undefined}
                />
            </View>
            {!event.can_manage && <MessageButton userId={user_id} name={name} />}
            {event.can_manage && status && (
                <>
                    <Mark
                        label={`Paid: ${name}`}
                        icon="cash-outline"
                        isOn={attendee.paid}
                        mayChange={() => mayTogglePaid(attendee, event)}
                        save={(paid) => editAttendee(event, user_id, { paid })}
                    />
                    <Mark
                        label={`Checked in: ${name}`}
                        icon="checkmark"
                        isOn={attendee.checked_in}
                        save={(checked_in) => editAttendee(event, user_id, { checked_in })}
                    />
                </>
            )}
        </View>
    );
}

/** A second tap brings the fee back, but not an amount that was typed. */
const mayTogglePaid = ({ display_name, paid_cents }, { fee_cents, currency }) =>
    [0, fee_cents].includes(paid_cents) ||
    confirm({
        title: `Clear ${describeAmount(paid_cents, currency)}?`,
        message: `${display_name} will show as not paid.`,
        confirmLabel: "Clear it",
        icon: "cash-outline",
        tone: "danger",
    });

/** Flips at the tap, and flips back if the server does not take it. */
function Mark({ label, icon, isOn, mayChange, save }) {
    const [sending, setSending] = useState();
    const [toggle] = useAction(async () => {
        if (mayChange && !(await mayChange())) return;
        haptics.tap();
        setSending(!isOn);
        await save(!isOn).finally(() => setSending(undefined));
    });
    const isShownOn = sending ?? isOn;
    return (
        <Tap
            role="checkbox"
            label={label}
            aria-checked={isShownOn}
            onPress={toggle}
            className={`size-11 items-center justify-center rounded-[14px] border ${isShownOn ? "border-solid-going bg-solid-going" : "border-line bg-page"}`}
        >
            <Icon name={icon} tone={isShownOn ? "white" : "muted"} />
        </Tap>
    );
}

export function RemovedRow({ event, person }) {
    const [lift, isBusy] = useAction(async () => {
        await letBackIn(event, person.user_id);
        toast.success(`${person.display_name} is no longer kept out`);
    });
    return (
        <Row before={face(person)} title={person.display_name}>
            <Button
                label="Let back in"
                aria-label={`Let back in: ${person.display_name}`}
                kind="outline"
                size="small"
                isBusy={isBusy}
                onPress={lift}
            />
        </Row>
    );
}
