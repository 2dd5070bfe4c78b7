import { definedTasks } from "expo-task-manager";

export { BackgroundTaskResult } from "expo-background-task/src/BackgroundTask.types";

const registered = new Set();

export const registerTaskAsync = async (name) => void registered.add(name);

export const unregisterTaskAsync = async (name) => void registered.delete(name);

/** Plays the system waking the app. Gives each registered task's result. */
export const runBackgroundTasks = () => Promise.all([...registered].map((name) => definedTasks.get(name)()));
