import { basename } from "node:path";
import { fileURLToPath } from "node:url";
import autoload from "@fastify/autoload";

/**
 * Registers the file of this name from each subject's folder: `routes.js` for its API, and `service.js` for
 * what it runs beside requests, such as a job or a socket handler.
 */
export const registerEach = (app, fileName) =>
    app.register(autoload, {
        dir: fileURLToPath(new URL(".", import.meta.url)),
        matchFilter: (path) => basename(path) === fileName,
        dirNameRoutePrefix: false,
        encapsulate: false,
    });
