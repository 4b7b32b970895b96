// The presets mock the native networking modules, and these tests use a real server.
globalThis.XMLHttpRequest = require("xhr2");
