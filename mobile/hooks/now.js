import { useEffect, useState } from "react";
import { currentTime } from "../../contract/time";

const TICK_MILLISECONDS = 15_000;

/** The time, kept fresh, for a screen that stays open while a deadline or midnight passes. */
export function useNow() {
    const [now, setNow] = useState(() => currentTime());
    useEffect(() => {
        const timer = setInterval(() => setNow(currentTime()), TICK_MILLISECONDS);
        return () => clearInterval(timer);
    }, []);
    return now;
}
