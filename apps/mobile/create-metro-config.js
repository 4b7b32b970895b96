const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** Builds the Metro configuration of the entry point in `projectRoot`. */
function createMetroConfig(projectRoot) {
    const config = getDefaultConfig(projectRoot);
    config.resolver.assetExts.push("tsv");
    return withNativeWind(config, {
        configPath: path.join(projectRoot, "tailwind.config.js"),
        disableTypeScriptGeneration: true,
        inlineRem: 16,
        input: path.join(__dirname, "global.css"),
    });
}

module.exports = { createMetroConfig };
