import { MINUTE, shifted } from "../../contract/time.js";

const CODE_MINUTES = 10;

export function codeLetter({ now }, { cause: code, created_at }) {
    if (shifted(created_at, CODE_MINUTES * MINUTE) <= now) return undefined;
    return {
        subject: `${code} is your Turnout code`,
        lead: `Your code is ${code}`,
        note: `It works once, for ${CODE_MINUTES} minutes. If you did not ask for it, you can ignore this mail.`,
    };
}
