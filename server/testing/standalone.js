import { startTestServer } from "./server.js";

// The test server as a child process, for tests that cannot load it themselves. It ends with its parent.
const server = await startTestServer();
process.send({ url: server.url, dataDir: server.dataDir });
process.once("disconnect", () => server.close());
