import { clearOldMailFiles } from "./mailFiles.js";
import { clearExpiredRows } from "./rows.js";

export default async function housekeepingService(app) {
    // Off the fifth minutes, which belong to the reminders.
    app.jobs.schedule("17 * * * *", async (signal) => {
        // Files first: deleting them is what still works on a full disk.
        await clearOldMailFiles(app.settings.dataDir);
        await clearExpiredRows(app.store, signal);
    });
}
