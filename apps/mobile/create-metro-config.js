const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** Builds the Metro configuration of the entry point in `projectRoot`. */
function createMetroConfig(projectRoot) {
    return withNativeWind(getDefaultConfig(projectRoot), {
        configPath: path.join(projectRoot, "tailwind.config.js"),
        disableTypeScriptGeneration: true,
        inlineRem: 16,
        input: path.join(__dirname, "global.css"),
    });
}

module.exports = { createMetroConfig };
