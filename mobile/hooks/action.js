import { useRef, useState } from "react";
import { toast } from "../utils/toast";

/** Gives `[run, isBusy]` for a button. A second tap while busy does nothing, and a failure is shown. */
export function useAction(action) {
    const [isBusy, setBusy] = useState(false);
    const isRunning = useRef(false);

    async function run(...args) {
        if (isRunning.current) return;
        isRunning.current = true;
        setBusy(true);
        try {
            await action(...args);
        } catch (error) {
            toast.failure(error.message);
        }
        isRunning.current = false;
        setBusy(false);
    }

    return [run, isBusy];
}
