import { mutate, SWRConfig } from "swr";
import { useSession } from "../context/session";

/* What the app has read from the server, keyed by API path. It belongs to one account. */

export const { cache } = SWRConfig.defaultValue;

/** Reads again whatever is on screen under these paths, or everything when none is given. */
export function refresh(...paths) {
    const isUnder = (key) => paths.length === 0 || paths.some((path) => key.startsWith(path));
    return Promise.all([...cache.keys()].filter(isUnder).map((key) => mutate(key)));
}

/** Puts in what the server has just said. `next` is the value, or a function of the one held. */
export const remember = (path, next) => mutate(path, next, { revalidate: false });

useSession.subscribe((session, previous) => {
    if (previous.userId && session.userId !== previous.userId)
        mutate(() => true, undefined, { revalidate: false });
});
