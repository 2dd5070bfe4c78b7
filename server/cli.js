#!/usr/bin/env node
import { buildApp } from "./app.js";
import { readSettings } from "./settings.js";

try {
    const settings = readSettings(process.env);
    const app = await buildApp(settings);
    await app.listen({ port: settings.port, host: settings.host });
    for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => app.close());
    console.log(`Turnout is running at ${settings.publicUrl}`);
} catch (error) {
    console.error(`Turnout could not start: ${error.message}`);
    process.exit(1);
}
