import type { DevServer } from "../../dev/dev-server.ts";
import type { Environment } from "../../src/config.ts";

import { afterAll, afterEach } from "vitest";

import { dropDatabase, generateTestDatabaseUrl } from "../../dev/databases.ts";
import { startDevServer } from "../../dev/dev-server.ts";

/** Call at the top level of a test file. The server and its database last until the file ends. */
export async function startTestServer(environment: Environment = {}): Promise<DevServer> {
    const databaseUrl = generateTestDatabaseUrl();
    const server = await startDevServer({
        DATABASE_URL: databaseUrl,
        HOST: "127.0.0.1",
        PORT: "0",
        ...environment,
    });
    afterEach(server.clock.reset);
    afterAll(async () => {
        await server.stop();
        await dropDatabase(databaseUrl);
    });
    return server;
}
