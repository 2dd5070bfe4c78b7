import Fastify from "fastify";
import { openStore } from "./db/store.js";
import { api } from "./http/api.js";
import { sendRefusal } from "./http/errors.js";
import { webApp } from "./http/webApp.js";
import { attachRealtime } from "./realtime/sockets.js";
import { registerEach } from "./subjects.js";

/** The whole server, not yet listening. Closing it closes its sockets and its database too. */
export async function buildApp(settings) {
    const app = Fastify({
        logger: { level: "warn" },
        bodyLimit: 256 * 1024,
        trustProxy: settings.trustProxy,
        frameworkErrors: sendRefusal,
    });
    app.decorate("settings", settings);
    app.decorate("store", await openStore(settings, app.log));
    app.addHook("onClose", () => app.store.close());
    app.setErrorHandler(sendRefusal);

    await attachRealtime(app);
    await registerEach(app, "service.js");
    await app.register(api, { prefix: "/api" });
    await app.register(webApp);
    return app;
}
