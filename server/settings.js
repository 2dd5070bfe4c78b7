import { randomBytes } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { isIPv6 } from "node:net";
import { join, resolve } from "node:path";
import { fileURLToPath } from "node:url";
import * as z from "zod";

const environment = z
    .object({
        PORT: z.coerce.number("must be a port number").int().min(1).max(65535).default(4000),
        HOST: z.string().default("127.0.0.1"),
        PUBLIC_URL: z.url({ protocol: /^https?$/, error: "must be an http or https address" }).optional(),
        DATA_DIR: z.string().default("./data"),
        DATABASE_URL: z
            .string()
            .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
            .optional(),
        SECRET: z.string().min(16, "must have at least 16 characters").optional(),
        SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp or smtps address" }).optional(),
        MAIL_FROM: z.string().optional(),
        TRUST_PROXY: z.string().optional(),
    })
    .refine((env) => env.SECRET || !env.DATABASE_URL, {
        path: ["SECRET"],
        error: "is needed with DATABASE_URL",
    })
    .refine((env) => env.MAIL_FROM || !env.SMTP_URL, {
        path: ["MAIL_FROM"],
        error: "is needed with SMTP_URL",
    });

/** Checks the environment's settings, and makes the data folder and its secret on a first start. */
export function readSettings(variables) {
    const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== ""));
    const { data: env, error } = environment.safeParse(given);
    if (error) throw new Error(`${error.issues[0].path[0]} ${error.issues[0].message}.`);

    const dataDir = resolve(env.DATA_DIR);
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    const hostInUrl = isIPv6(env.HOST) ? `[${env.HOST}]` : env.HOST;
    return {
        port: env.PORT,
        host: env.HOST,
        publicUrl: (env.PUBLIC_URL ?? `http://${hostInUrl}:${env.PORT}`).replace(/\/+$/, ""),
        dataDir,
        sqliteFile: join(dataDir, "turnout.db"),
        databaseUrl: env.DATABASE_URL,
        secret: env.SECRET ?? storedSecret(join(dataDir, "secret")),
        smtpUrl: env.SMTP_URL,
        mailFrom: env.MAIL_FROM,
        trustProxy: env.TRUST_PROXY ?? false,
        webDir: fileURLToPath(new URL("../web", import.meta.url)),
    };
}

function storedSecret(file) {
    if (!existsSync(file)) writeFileSync(file, randomBytes(32).toString("hex"), { mode: 0o600, flush: true });
    return readFileSync(file, "utf8").trim();
}
