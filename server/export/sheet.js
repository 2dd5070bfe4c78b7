import { IANAZone } from "luxon";
import writeExcelFile from "write-excel-file/node";
import { decimalsOf, toMajorUnits } from "../../contract/money.js";
import { MINUTE } from "../../contract/time.js";

/** In the order of the sheet. */
const STATUS_IN_WORDS = { going: "Going", waitlist: "Waitlist", maybe: "Maybe", not_going: "Not going" };
const STATUSES = Object.keys(STATUS_IN_WORDS);

/** A spreadsheet reads "_x0041_" as "A". */
const escape = (character) => `_x${character.charCodeAt(0).toString(16).padStart(4, "0")}_`;
const LOOKS_ESCAPED = /_(?=x[\da-f]{1,4}_)/gi;

/** The text format keeps "=1+1" as text also when the cell is edited. */
function text(words) {
    // The writer looks strings up in a plain object, where a name such as "constructor" breaks the file.
    const value = words.replace(words in {} ? /^./ : LOOKS_ESCAPED, escape);
    return { type: String, format: "@", value };
}

const yesOrNo = (isSo) => (isSo ? "Yes" : "No");

function columnsFor({ currency, tz }) {
    const amountFormat = (0).toFixed(decimalsOf(currency));
    const amount = (cents) => ({ type: Number, format: amountFormat, value: toMajorUnits(cents, currency) });

    // A cell's date has no zone, so it holds what the event's clocks read.
    const zone = IANAZone.create(tz);
    const clockTime = (time) => ({
        type: Date,
        format: "yyyy-mm-dd hh:mm",
        value: new Date(time + zone.offset(time) * MINUTE),
    });

    return [
        { title: "Name", width: 30, cell: ({ display_name }) => text(display_name) },
        { title: "Email", width: 34, cell: ({ email }) => (email ? text(email) : null) },
        { title: "RSVP", width: 12, cell: ({ status }) => STATUS_IN_WORDS[status] },
        { title: "Paid", width: 8, cell: ({ paid }) => yesOrNo(paid) },
        { title: "Amount", width: 14, align: "right", cell: ({ paid_cents }) => amount(paid_cents) },
        { title: "Checked in", width: 13, cell: ({ checked_in }) => yesOrNo(checked_in) },
        {
            title: "RSVP time",
            width: 18,
            align: "right",
            cell: ({ updated_at }) => clockTime(Date.parse(updated_at)),
        },
    ];
}

/** The .xlsx file's bytes: a row for each answer, by status and then in the order of answering. */
export function writeSheet({ event, answers }) {
    const columns = columnsFor(event);
    const header = columns.map(({ title, align }) => ({ value: title, fontWeight: "bold", align }));
    const rows = answers
        .toSorted((a, b) => STATUSES.indexOf(a.status) - STATUSES.indexOf(b.status) || a.seq - b.seq)
        .map((answer) => columns.map(({ cell }) => cell(answer)));
    return writeExcelFile([header, ...rows], {
        sheet: "Attendees",
        columns: columns.map(({ width }) => ({ width })),
        stickyRowsCount: 1,
        orientation: "landscape",
    }).toBuffer();
}
