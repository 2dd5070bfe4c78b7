import rateLimit, { normalizeIP } from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import { jsonSchemaTransform, validatorCompiler } from "fastify-type-provider-zod";
import * as z from "zod";
import { Refusal } from "../../contract/errors.js";
import { findSession } from "../accounts/sessions.js";
import { registerEach } from "../subjects.js";

/** Replies are data for the app: never stored by a cache, and never taken for a page. */
const HEADERS = { "cache-control": "no-store", "x-content-type-options": "nosniff" };

/** Everything under /api. Each subject's `routes.js` is loaded, and needs a token unless it is `public`. */
export async function api(app) {
    app.setValidatorCompiler(validatorCompiler);
    app.setSerializerCompiler(serializerFor);
    acceptEmptyJsonBodies(app);

    app.decorateRequest("userId", null);
    app.decorateRequest("sessionHash", null);
    app.addHook("onRequest", async (request, reply) => {
        reply.headers(HEADERS);
        const token = /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];
        const session = token && (await findSession(app.store, token));
        if (!session) return;
        request.userId = session.user_id;
        request.sessionHash = session.token_hash;
    });
    // After the rate limit, so that a bad token counts against its address, and before the body is read.
    app.addHook("preParsing", async (request) => {
        if (!request.userId && !request.routeOptions.config.public) throw new Refusal("unauthorized");
    });

    await app.register(rateLimit, {
        timeWindow: 10_000,
        cache: 50_000,
        // A whole venue can share one address.
        max: (request) => (request.userId ? 500 : 1000),
        keyGenerator: (request) => request.userId ?? normalizeIP(request.ip),
        errorResponseBuilder: () => new Refusal("rate_limited"),
        addHeadersOnExceeding: {
            "x-ratelimit-limit": false,
            "x-ratelimit-remaining": false,
            "x-ratelimit-reset": false,
        },
    });

    await app.register(swagger, {
        openapi: {
            info: { title: "Turnout", version: "1" },
            components: { securitySchemes: { token: { type: "http", scheme: "bearer" } } },
            security: [{ token: [] }],
        },
        transform(document) {
            const { schema, url } = jsonSchemaTransform(document);
            return { url, schema: document.route.config?.public ? { ...schema, security: [] } : schema };
        },
    });
    app.get("/openapi.json", { config: { public: true } }, () => app.swagger());

    await registerEach(app, "routes.js");
}

/** Parsing drops every field that the reply's schema does not name. Compiled on first use, to start quickly. */
function serializerFor({ schema }) {
    let compiled;
    return (reply) => JSON.stringify((compiled ??= z.compile(schema)).parse(reply));
}

/** Many clients label every request as JSON, also those that have nothing to say. */
function acceptEmptyJsonBodies(app) {
    const parseJson = app.getDefaultJsonParser("error", "error");
    app.addContentTypeParser("application/json", { parseAs: "string" }, (request, body, done) =>
        body === "" ? done(null, {}) : parseJson(request, body, done),
    );
}
