/** Runs `work(t)`, and then whatever was put off with `t.after`, as a test would. */
export async function withCleanUp(work) {
    const steps = [];
    try {
        return await work({ after: (step) => steps.push(step) });
    } finally {
        for (const step of steps) await step();
    }
}
