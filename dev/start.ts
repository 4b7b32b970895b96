import { existsSync } from "node:fs";
import { networkInterfaces } from "node:os";

// `npm run dev`: runs the dev server, Metro for a phone and the browser preview until Ctrl-C.
import concurrently from "concurrently";

import accounts from "./accounts.json" with { type: "json" };

const { METRO_PORT = "8081", PORT = "4000", PREVIEW_PORT = "8082" } = process.env;

if (!existsSync("server/node_modules")) {
    console.error("server/node_modules is missing. Run: npm ci --prefix server");
    process.exit(1);
}

const lanAddress =
    Object.values(networkInterfaces())
        .flat()
        .find((entry) => entry?.family === "IPv4" && !entry.internal)?.address ?? "localhost";
// Invitation and guest links contain PUBLIC_URL, so a phone must be able to reach it.
const { PUBLIC_URL = `http://${lanAddress}:${PORT}` } = process.env;

console.log(`
Browser preview   http://localhost:${PREVIEW_PORT}
Server            ${PUBLIC_URL}
Metro for phones  http://${lanAddress}:${METRO_PORT} (open it in a development build)

Test logins`);
console.table(accounts, ["email", "password", "role", "method"]);

const metroEnvironment = { EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1", KONTOR_SERVER_PORT: PORT };
const { result } = concurrently(
    [
        {
            command: "npm run --silent dev",
            cwd: "server",
            env: { PORT, PUBLIC_URL },
            name: "server",
        },
        {
            command: `npm run --silent dev -- --port ${METRO_PORT}`,
            cwd: "dev/phone",
            env: metroEnvironment,
            name: "phone",
        },
        {
            command: `npm run --silent dev -- --port ${PREVIEW_PORT}`,
            cwd: "dev/preview",
            env: metroEnvironment,
            name: "preview",
        },
    ],
    { killOthersOn: ["failure", "success"], padPrefix: true, prefixColors: ["auto"] },
);

// concurrently has already printed the exit code of the command that failed.
await result.catch(() => {
    process.exitCode = 1;
});
