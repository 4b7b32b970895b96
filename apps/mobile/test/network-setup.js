const { Agent } = require("node:http");

const XMLHttpRequest = require("xhr2");

// Babel can block the process for long enough that the server closes a kept-alive socket unnoticed.
XMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

// The presets mock the native networking modules, and these tests use a real server.
globalThis.XMLHttpRequest = XMLHttpRequest;
