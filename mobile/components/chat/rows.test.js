import { currentTime, DAY, shifted } from "../../../contract/time";
import { toRows } from "./rows";

const message = (seq, sender_id, daysAgo = 0) => ({
    id: `message ${seq}`,
    client_id: `client ${seq}`,
    seq,
    sender_id,
    created_at: shifted(currentTime(), -daysAgo * DAY),
});

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 4, 12) }));
afterEach(() => jest.useRealTimers());

test("rows are grouped by day and by sender, and the marker stands before the first new one from another", () => {
    const stored = [
        message(1, "ana", 3),
        message(2, "ana", 1),
        message(3, "ana", 1),
        message(4, "me"),
        message(5, "ana"),
    ];
    const rows = toRows({ stored: stored.reverse(), unsent: [], userId: "me", markerSeq: 3 });
    expect(rows.map(({ day, startsRun, isFirstNew }) => [day, startsRun, isFirstNew])).toEqual([
        ["Mon 1 March", true, false],
        ["Yesterday", true, false],
        [undefined, false, false],
        ["Today", true, false],
        [undefined, true, true],
    ]);
});

test("a message that is stored while it is still in the outbox has one row", () => {
    const unsent = [1, 2].map((seq) => ({ ...message(seq, "me"), id: undefined, seq: undefined }));
    const rows = toRows({ stored: [message(1, "me")], unsent, userId: "me" });
    expect(rows.map((row) => row.message.id)).toEqual(["message 1", undefined]);
});
