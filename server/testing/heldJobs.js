import { mock } from "node:test";
import { Cron } from "croner";

/** Call before starting a server: its jobs then run only at start-up and when the test asks. */
export const holdScheduledJobs = () => mock.method(Cron.prototype, "schedule", () => {});
