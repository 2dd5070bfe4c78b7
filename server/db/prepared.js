class Slot {
    constructor(name) {
        this.name = name;
    }
}

const slots = new Proxy({}, { get: (_, name) => new Slot(name) });

/**
 * For queries on hot paths, where building the SQL costs more than running it. `build(db, slots)` runs once
 * for each database, and its slots are filled from the values of each call. Resolves to the rows.
 */
export function prepared(build) {
    const compiledFor = new WeakMap();
    return async (db, values) => {
        const { adapter } = db.getExecutor();
        if (!compiledFor.has(adapter)) compiledFor.set(adapter, build(db, slots).compile(db));
        const query = compiledFor.get(adapter);
        const parameters = query.parameters.map((value) =>
            value instanceof Slot ? values[value.name] : value,
        );
        return (await db.executeQuery({ ...query, parameters })).rows;
    };
}

/** Slots for each of the columns, for a prepared insert or update. */
export const slotsFor = (columns) => Object.fromEntries(columns.map((column) => [column, slots[column]]));
