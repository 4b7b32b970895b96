const { cpSync } = require("node:fs");
const path = require("node:path");

const { createMetroConfig } = require("@kontor/mobile/create-metro-config");

// Metro cannot bundle SQLite's WebAssembly loader, so it is served as a static file.
const sqliteDirectory = path.dirname(require.resolve("@sqlite.org/sqlite-wasm/sqlite3.wasm"));
cpSync(sqliteDirectory, path.join(__dirname, "public/sqlite/dist"), { recursive: true });

module.exports = createMetroConfig(__dirname);
