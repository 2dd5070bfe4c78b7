import { email } from "./fields.js";

// Marks that ride along unseen when text is copied from a page or an address book.
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const QUOTED_NAME = /"(?:[^"\\<>]|\\.)*"\s*(?=<)/g;
const NAME_AND_ADDRESS = /([^<>]*)<([^<>]*)>/gy;
const COMMENT = /\([^()@]*\)/g;
const LABEL_OR_BULLET = /^\s*(?:[^@:<]{1,60}:\s|[-*•]\s|\d+[.)]\s)/;
const SURNAME_FIRST = /^[^@<>,]+,[^@<>,]+<[^<>]+>\s*$/;
const HEADING = /^[^@.]*\be-?mail[^@.]*$/i;

/**
 * Reads a pasted list, as mail programs and spreadsheets give it, into `{ addresses, unreadable }`.
 * Repeats are merged. Nothing is guessed: an entry that is not plainly an address is named as it was written.
 */
export function readAddressList(text) {
    const lines = text
        .normalize("NFKC")
        .replace(INVISIBLE, "")
        .replace(/[“”„]/g, '"')
        .replace(/[‘’]/g, "'")
        .split(/[\r\n\u2028]+/)
        .filter((line) => !isBlank(line));
    if (lines.length > 1 && HEADING.test(lines[0])) lines.shift();

    const isTable = lines.length > 1 && lines.every((line) => line.split("@").length <= 2);
    const addresses = new Set();
    const unreadable = new Set();
    for (const entry of lines.flatMap((line) => entriesOf(line, isTable || line.includes("\t")))) {
        const found = candidatesIn(entry).map((candidate) => email.safeParse(unwrapped(candidate)).data);
        if (found.length > 0 && found.every(Boolean)) found.forEach((address) => addresses.add(address));
        else unreadable.add(entry.trim());
    }
    return { addresses: [...addresses], unreadable: [...unreadable] };
}

const isBlank = (text) => /^[\s,;"]*$/.test(text);

/** In a spreadsheet's row, the cells beside the address are names and the like. */
function entriesOf(line, isRow) {
    const entries = line
        .replace(QUOTED_NAME, "")
        .split(/[;\t]/)
        .flatMap((part) => (SURNAME_FIRST.test(part) ? part : part.split(/[,、،]/)))
        .filter((entry) => !isBlank(entry));
    if (!isRow) return entries;
    return line.includes("@") ? entries.filter((entry) => /@|\w\.[a-z]{2,}/.test(entry)) : [line];
}

/** Words before `<address>` are a name. Anywhere else they could be half an address, so each must be one. */
const candidatesIn = (entry) =>
    entry
        .replace(COMMENT, " ")
        .replace(LABEL_OR_BULLET, "")
        .replace(NAME_AND_ADDRESS, (_, name, address) => ` ${addressesAmong(name)} ${address} `)
        .split(/\s+/)
        .filter((word) => !/^(?:|and|&|["'.])$/.test(word));

const addressesAmong = (name) =>
    name
        .split(/\s+/)
        .filter((word) => /.@./.test(word))
        .join(" ");

const unwrapped = (word) => word.replace(/^["'([]+|["')\].]+$/g, "").replace(/^mailto:/i, "");
