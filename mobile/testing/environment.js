const NativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** jest-expo replaces `fetch` with a stub. Node's own is kept, so that the app can reach a real server. */
module.exports = class extends NativeEnvironment {
    constructor(...args) {
        super(...args);
        this.global.nodeNetwork = { fetch, FormData, AbortController };
    }
};
