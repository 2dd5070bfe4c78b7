const project = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: "<rootDir>/testing/environment.js",
    setupFilesAfterEnv: ["<rootDir>/testing/setup.js"],
    resolver: "react-native-worklets/jest/resolver.js",
    transform: {
        "\\.[jt]sx?$": [
            "babel-jest",
            {
                configFile: `${__dirname}/babel.config.js`,
                caller: { name: "metro", bundler: "metro", platform },
            },
        ],
    },
    transformIgnorePatterns: [
        "/node_modules/(?!(.*react-native.*|.*expo.*|@react-navigation|standard-navigation|nativewind|@legendapp)/)",
    ],
    moduleNameMapper: { "\\.css$": "<rootDir>/testing/noStyles.js" },
});

module.exports = {
    projects: [project("ios"), project("android")],
    globalSetup: "<rootDir>/testing/startServer.js",
    globalTeardown: "<rootDir>/testing/stopServer.js",
    testTimeout: 120_000,
    // Idle connections to the test server would hold the process open.
    forceExit: true,
};
