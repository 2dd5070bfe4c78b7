import AsyncStorage from "@react-native-async-storage/async-storage";

const KEY = "turnout.banners";
const LENGTH = 300;

let lastTurn = Promise.resolve();

/**
 * The ledger maps each banner that this phone has shown or scheduled to its time. It is on disk, since the
 * system shows reminders while the app is not running. Each `task(ledger)` has it, and the system's
 * schedule, to itself.
 */
export function withLedger(task) {
    const turn = lastTurn.then(async () => {
        const ledger = new Map(JSON.parse(await AsyncStorage.getItem(KEY)));
        try {
            await task(ledger);
        } finally {
            const latest = [...ledger].sort(([, one], [, other]) => other - one).slice(0, LENGTH);
            await AsyncStorage.setItem(KEY, JSON.stringify(latest));
        }
    });
    lastTurn = turn.catch(() => {});
    return turn;
}
