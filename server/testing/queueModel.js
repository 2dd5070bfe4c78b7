/**
 * The rules of places, written again with plain lists and none of the server's code, for one event of a
 * private group. People are numbers. Each step returns whether the server should accept it.
 */
export function createQueueModel({ people, capacity, fee }) {
    const answers = new Map();
    const payments = new Map();
    const promotions = Array(people).fill(0);
    const left = new Set();
    const removed = new Set();
    let queue = [];

    const hasRoom = () =>
        capacity === null || [...answers.values()].filter((a) => a === "going").length < capacity;
    const hasAccess = (person) => !left.has(person) && !removed.has(person);

    function put(person, status) {
        queue = queue.filter((other) => other !== person);
        if (status === "waitlist") queue.push(person);
        if (status) answers.set(person, status);
        else answers.delete(person);
    }

    function promote() {
        while (queue.length > 0 && hasRoom()) {
            promotions[queue[0]] += 1;
            put(queue[0], "going");
        }
    }

    function drop(person) {
        put(person, payments.has(person) ? "not_going" : undefined);
        promote();
    }

    function answer({ person, status }) {
        if (!hasAccess(person)) return false;
        if (status === "going" && ["going", "waitlist"].includes(answers.get(person))) return true;
        put(person, status === "going" && !hasRoom() ? "waitlist" : status);
        promote();
        return true;
    }

    const steps = {
        answer,
        answerFor: (step) => answers.get(step.person) === step.status || answer(step),
        setCapacity(step) {
            capacity = step.capacity;
            promote();
            return true;
        },
        moveToFront({ person }) {
            if (!queue.includes(person)) return false;
            queue = [person, ...queue.filter((other) => other !== person)];
            return true;
        },
        setPaid({ person, on }) {
            if (!answers.has(person)) return false;
            if (on) payments.set(person, fee);
            else payments.delete(person);
            if (!hasAccess(person)) drop(person);
            return true;
        },
        checkIn: ({ person }) => answers.has(person),
        remove({ person }) {
            if (left.has(person) && !removed.has(person) && !answers.has(person)) return false;
            removed.add(person);
            drop(person);
            return true;
        },
        leave({ person }) {
            if (left.has(person)) return false;
            left.add(person);
            drop(person);
            return true;
        },
        comeBack({ person }) {
            left.delete(person);
            removed.delete(person);
            return true;
        },
    };

    return {
        take: (step) => steps[step.kind](step),
        /** For each person: their status, their position, what they paid and how often they were promoted. */
        state: () =>
            promotions.map((promoted, person) => ({
                status: answers.get(person) ?? null,
                position: queue.indexOf(person) + 1,
                paid_cents: payments.get(person) ?? 0,
                promoted,
            })),
    };
}
