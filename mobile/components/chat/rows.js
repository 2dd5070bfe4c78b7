import { inZone } from "../../../contract/time";
import { daysFromToday, deviceZone } from "../../utils/dates";

function nameDay(time) {
    const days = daysFromToday(time);
    const format = days > -180 ? "ccc d LLLL" : "d LLLL yyyy";
    return { 0: "Today", [-1]: "Yesterday" }[days] ?? inZone(time, deviceZone()).toFormat(format);
}

const dayOf = (message) => new Date(message.created_at).toDateString();

// Unsent and stored, a message has the same key, so its bubble stays put when the server takes it.
const keyOf = (message) => (message.sender_id ? message.sender_id + message.client_id : message.id);

/**
 * A chat's rows, oldest first: the stored messages (given newest first), then the unsent ones. A row says
 * what stands above its bubble: a `day`, the marker (`isFirstNew`), and the name that `startsRun`.
 */
export function toRows({ stored, unsent, userId, markerSeq }) {
    const storedKeys = new Set(stored.map(keyOf));
    const messages = [...stored]
        .reverse()
        .concat(unsent.filter((message) => !storedKeys.has(keyOf(message))));
    const firstNew = messages.find(
        ({ seq, sender_id, deleted }) => seq > markerSeq && sender_id !== userId && !deleted,
    );

    return messages.map((message, index) => {
        const before = messages[index - 1];
        const day = before && dayOf(before) === dayOf(message) ? undefined : nameDay(message.created_at);
        const isFirstNew = message === firstNew;
        const startsRun = Boolean(day) || isFirstNew || before.sender_id !== message.sender_id;
        return {
            key: keyOf(message),
            message,
            day,
            isFirstNew,
            startsRun,
            isMine: message.sender_id === userId,
        };
    });
}
