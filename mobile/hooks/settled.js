import { useEffect, useState } from "react";

/** The value once it has stopped changing, so that a search does not ask the server at every key. */
export function useSettled(value, milliseconds = 200) {
    const [settled, setSettled] = useState(value);
    useEffect(() => {
        const timer = setTimeout(() => setSettled(value), milliseconds);
        return () => clearTimeout(timer);
    }, [value, milliseconds]);
    return settled;
}
