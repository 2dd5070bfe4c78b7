const HOUR = 3_600_000;
const LEAD = { reminder_24h: 24 * HOUR, reminder_1h: HOUR };
const REST = { reminder_24h: 12 * HOUR, reminder_1h: HOUR };

/**
 * One event's reminders as alarm clocks that are set and unset as things happen. It shares nothing with
 * the server's rule, which works them out afresh from what is stored. Times are milliseconds.
 */
export class ReminderModel {
    answers = new Map();
    alarms = new Map();
    lastRung = new Map();
    queue = [];
    isCancelled = false;

    constructor(start, capacity, now) {
        Object.assign(this, { start, capacity, movedAt: now });
    }

    answer(person, status, now) {
        const isWaiting = this.queue.includes(person);
        if (status === "going" && (isWaiting || this.answers.get(person) === "going")) return;
        this.queue = this.queue.filter((other) => other !== person);
        if (status === "going" && this.isFull()) this.queue.push(person);

        if (status === "not_going" || this.queue.includes(person)) {
            this.answers.delete(person);
            this.alarms.delete(person);
        } else {
            this.expect(person, status, now);
        }
        if (this.queue.length > 0 && !this.isFull()) this.expect(this.queue.shift(), "going", now);
    }

    move(start, now) {
        if (start === this.start) return;
        Object.assign(this, { start, movedAt: now });
        for (const person of this.answers.keys()) this.setAlarms(person, now);
    }

    /** The `[person, type]` pairs that a run at this time must send. */
    run(now) {
        if (this.isCancelled || now >= this.start) return [];
        return [...this.alarms].flatMap(([person, alarms]) => {
            const type = alarms.findLast((alarm) => this.start - LEAD[alarm] <= now);
            if (!type) return [];
            alarms.splice(0, alarms.indexOf(type) + 1);
            this.lastRung.set(person + type, now);
            return [[person, type]];
        });
    }

    isFull = () => [...this.answers.values()].filter((status) => status === "going").length >= this.capacity;

    expect(person, status, now) {
        if (!this.answers.has(person)) this.setAlarms(person, now);
        this.answers.set(person, status);
    }

    setAlarms(person, now) {
        const alarms = Object.keys(LEAD).filter((type) => {
            const time = this.start - LEAD[type];
            const rung = this.lastRung.get(person + type);
            if (type === "reminder_24h" && time < now) return false;
            return rung === undefined || (time > this.movedAt && time - rung >= REST[type]);
        });
        this.alarms.set(person, alarms);
    }
}
