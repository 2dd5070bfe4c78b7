module.exports = (api) => ({
    presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
    // Jest cannot run import(), with which screens are loaded.
    plugins: api.env("test") ? ["babel-plugin-dynamic-import-node"] : [],
});
