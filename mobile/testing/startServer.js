const { fork } = require("node:child_process");
const { once } = require("node:events");

/** One real server, on an in-memory database, for all the app's tests. */
module.exports = async () => {
    globalThis.testServer = fork(`${__dirname}/../../server/testing/standalone.js`);
    const [{ url, dataDir }] = await once(globalThis.testServer, "message");
    Object.assign(process.env, { TEST_SERVER_URL: url, TEST_DATA_DIR: dataDir });
};
