// The entry that tests outside server/ spawn. It prints `{url, databaseUrl}` as one JSON line.
// When its standard input closes, it drops its database. After a signal the database stays, so
// that a second process can continue on it with TEST_DATABASE_URL and PORT.
// TEST_SEED=true fills the database with the sample organisations.
// TEST_UPGRADE=true starts on the data that the released version stored.
import { once } from "node:events";

import { runEntryPoint } from "../src/operator-error.ts";
import { waitForShutdownSignal } from "../src/shutdown.ts";
import { dropDatabase, generateTestDatabaseUrl } from "./databases.ts";
import { startDevServer } from "./dev-server.ts";
import { seedDatabase } from "./seed/index.ts";
import { startUpgradedServer } from "./upgrade/upgraded-server.ts";

await runEntryPoint(async () => {
    const databaseUrl = process.env.TEST_DATABASE_URL ?? generateTestDatabaseUrl();
    const startServer = process.env.TEST_UPGRADE === "true" ? startUpgradedServer : startDevServer;
    const server = await startServer({
        HOST: "127.0.0.1",
        PORT: "0",
        ...process.env,
        DATABASE_URL: databaseUrl,
    });
    if (process.env.TEST_SEED === "true") {
        await seedDatabase(server.context);
    }
    console.log(JSON.stringify({ url: server.url, databaseUrl }));

    await Promise.race([once(process.stdin.resume(), "end"), waitForShutdownSignal()]);
    const shouldDropDatabase = process.stdin.readableEnded;
    process.stdin.destroy();
    await server.stop();
    if (shouldDropDatabase) {
        await dropDatabase(databaseUrl);
    }
});
