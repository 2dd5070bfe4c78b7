import { after } from "node:test";
import { startTestServer } from "./server.js";

/** One server for all the tests of a file. Each test makes its own people, so they do not meet. */
export async function serverForThisFile(variables) {
    const server = await startTestServer(variables);
    after(() => server.close());
    return server;
}
