export const definedTasks = new Map();

export const defineTask = (name, task) => void definedTasks.set(name, task);
