import { getLocales } from "expo-localization";
import { DateTime } from "luxon";
import { newEventInput, timeProblems } from "../../../contract/events";
import { amountAsTyped, parseAmount } from "../../../contract/money";
import { currentTime, DAY, fromWallClock, shifted, toWallClock } from "../../../contract/time";
import { deviceZone } from "../../utils/dates";

/* The form holds what is typed: clock readings and text. These turn it to and from the API's fields. */

const TIMES = ["starts_at", "ends_at", "rsvp_closes_at"];
const WEEK = 7 * DAY;

// Browsers do not say which currency is the user's.
const currencyOfZone = (zone) =>
    zone === "Europe/London" ? "GBP" : zone.startsWith("Europe/") ? "EUR" : "USD";

export function blankValues(groupId = null) {
    const tz = deviceZone();
    const evening = DateTime.now().plus({ days: 1 }).set({ hour: 19, minute: 0 });
    return {
        title: "",
        starts_at: toWallClock(evening.toISO(), tz),
        ends_at: toWallClock(evening.plus({ hours: 1 }).toISO(), tz),
        rsvp_closes_at: "",
        tz,
        location: "",
        description: "",
        capacity: "",
        fee_cents: "",
        currency: getLocales()[0].currencyCode ?? currencyOfZone(tz),
        group_id: groupId,
        visibility: "private",
        audience: null,
        invite_members: false,
    };
}

export function valuesOf(event) {
    const {
        title,
        tz,
        location,
        description,
        capacity,
        fee_cents,
        currency,
        group_id,
        visibility,
        audience,
    } = event;
    return {
        ...{ title, tz, location, description, currency, group_id, visibility, audience },
        ...Object.fromEntries(TIMES.map((name) => [name, event[name] ? toWallClock(event[name], tz) : ""])),
        capacity: String(capacity ?? ""),
        fee_cents: fee_cents === null ? "" : amountAsTyped(fee_cents, currency),
        invite_members: false,
    };
}

// Clock readings are counted as if in UTC, so a week later is the same time of day whatever the clocks do.
const movedBy = (wallClock, milliseconds) => wallClock && shifted(`${wallClock}Z`, milliseconds).slice(0, 16);

/** Moves a clock reading as far as the start has moved. */
export function following(wallClock, oldStart, newStart) {
    const moved = Date.parse(`${newStart}Z`) - Date.parse(`${oldStart}Z`);
    return Number.isNaN(moved) ? wallClock : movedBy(wallClock, moved);
}

/** The same event a week on, at the same local time. For an old one, on the next such day that is ahead. */
export function valuesForCopy(event, now) {
    const values = valuesOf(event);
    const age = Date.parse(`${toWallClock(now, event.tz)}Z`) - Date.parse(`${values.starts_at}Z`);
    const weeks = Math.max(1, Math.floor(age / WEEK) + 1);
    return {
        ...values,
        ...Object.fromEntries(TIMES.map((name) => [name, movedBy(values[name], weeks * WEEK)])),
    };
}

/** Gives `{ details, problems }`. `previous` is the event that is being edited. */
export function readValues(values, previous) {
    const problems = {};
    const noting = (name, { problem, ...read }) => {
        if (problem) problems[name] = problem;
        return read;
    };
    // An untouched time keeps its seconds, and which of two equal readings it was when the clocks went back.
    const isUntouched = (name) =>
        previous?.[name] &&
        values.tz === previous.tz &&
        values[name] === toWallClock(previous[name], previous.tz);
    const readTime = (name) => {
        if (name === "rsvp_closes_at" && !values[name]) return null;
        return isUntouched(name) ? previous[name] : noting(name, fromWallClock(values[name], values.tz)).time;
    };

    const capacity = values.capacity
        .normalize("NFKC")
        .trim()
        .replace(/[ ,.](?=\d{3}$)/, "");
    const currency = newEventInput.shape.currency.safeParse(values.currency).data;
    const hasFee = currency && values.fee_cents.trim();
    const details = {
        ...values,
        ...Object.fromEntries(TIMES.map((name) => [name, readTime(name)])),
        capacity: capacity ? Number(capacity) : null,
        fee_cents: hasFee ? noting("fee_cents", parseAmount(values.fee_cents, currency)).cents : null,
        audience: values.audience ?? undefined,
    };

    const { data, error } = newEventInput.safeParse(details);
    for (const { path, message } of error?.issues ?? []) problems[path[0]] ??= message;
    const hasTimes = details.starts_at && details.ends_at;
    return {
        details: data,
        problems: { ...(hasTimes && timeProblems(details, currentTime(), previous)), ...problems },
    };
}

/** For react-hook-form. It submits the API's fields, and `invite_members`. */
export const resolverFor = (previous) => (values) => {
    const { details, problems } = readValues(values, previous);
    const errors = Object.fromEntries(
        Object.entries(problems).map(([name, message]) => [name, { type: "invalid", message }]),
    );
    const isValid = Object.keys(errors).length === 0;
    return { errors, values: isValid ? { ...details, invite_members: values.invite_members } : {} };
};

/** Only what differs, so that two organizers who edit different fields both keep their change. */
export const editsTo = (previous, details) =>
    Object.fromEntries(
        Object.entries(details).filter(([name, value]) => value !== undefined && value !== previous[name]),
    );
