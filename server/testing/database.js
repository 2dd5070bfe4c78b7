import { randomUUID } from "node:crypto";
import pg from "pg";

/** With DATABASE_URL set, an empty database of its own on that PostgreSQL, as `{ url, drop }`. */
export async function createTestDatabase(baseUrl = process.env.DATABASE_URL) {
    if (!baseUrl) return { url: undefined, drop: async () => {} };
    const name = `test_${randomUUID().replaceAll("-", "")}`;
    const run = async (statement) => {
        const client = new pg.Client(baseUrl);
        await client.connect();
        await client.query(statement).finally(() => client.end());
    };
    await run(`create database ${name}`);
    const url = new URL(baseUrl);
    url.pathname = name;
    return { url: url.href, drop: () => run(`drop database ${name} with (force)`) };
}
