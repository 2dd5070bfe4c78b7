import { useEffect, useEffectEvent } from "react";
import { onSocket } from "../utils/socket";

/** Runs `listener(payload)` for each socket event of this name while the component is mounted. */
export function useSocketEvent(name, listener) {
    const hear = useEffectEvent(listener);
    useEffect(() => onSocket(name, (payload) => hear(payload)), [name]);
}
