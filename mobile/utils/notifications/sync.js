import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import { noticesReply } from "../../../contract/notices";
import { planReply } from "../../../contract/reminders";
import { useSession } from "../../context/session";
import { api } from "../api";
import { pushGateway } from "./pushGateway";

const TASK = "turnout-sync";
const { Success, Failed } = BackgroundTask.BackgroundTaskResult;

export const followPlan = pushGateway.follow;

export async function catchUpOnNotices(userId) {
    await pushGateway.catchUp(userId, (await api.get("/notices?limit=20", noticesReply)).items);
}

/** Fifteen minutes is the least that either system takes, and they may wait much longer. */
export const syncWhileClosed = () => BackgroundTask.registerTaskAsync(TASK, { minimumInterval: 15 });

async function stop() {
    await pushGateway.clear();
    await BackgroundTask.unregisterTaskAsync(TASK);
}

// Both are set as the bundle loads, because the system runs the task without drawing the app.
TaskManager.defineTask(TASK, async () => {
    const { userId } = useSession.getState();
    try {
        // In this order, a reminder that has left the plan by being sent is shown before it is unscheduled.
        const plan = await api.get("/reminders", planReply);
        await catchUpOnNotices(userId);
        await followPlan(userId, plan.items);
        return Success;
    } catch ({ code }) {
        // The session was ended from elsewhere, and the task must not finish before its reminders are gone.
        if (code === "unauthorized") await stop();
        return Failed;
    }
});

useSession.subscribe(({ userId }, previous) => {
    if (previous.userId && userId !== previous.userId) (userId ? pushGateway.clear : stop)();
});
