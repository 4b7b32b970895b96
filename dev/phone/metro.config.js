const { createMetroConfig } = require("@kontor/mobile/create-metro-config");

module.exports = createMetroConfig(__dirname);
