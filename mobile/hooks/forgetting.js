import { useEffect, useRef } from "react";
import { forget } from "../utils/cache";
import { useHome } from "./home";

/** When a group or an event leaves Home, access to it may have ended, so the device keeps no copy of it. */
export function useForgetting() {
    const home = useHome().data;
    const known = useRef([]);
    useEffect(() => {
        if (!home) return;
        const ids = [...home.groups, ...home.events].map(({ id }) => id);
        const gone = known.current.filter((id) => !ids.includes(id));
        known.current = ids;
        if (gone.length > 0) forget(gone);
    }, [home]);
}
