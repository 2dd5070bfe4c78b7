import { createReminderJob } from "./job.js";

export default async function reminderService(app) {
    const job = createReminderJob(app.store, app.log);
    app.decorate("reminderJob", job);
    app.addHook("onReady", async () => job.start());
    app.addHook("preClose", job.close);
}
