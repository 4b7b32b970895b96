import { once } from "node:events";
import { Agent, request as createRequest } from "node:http";

import { expect, onTestFinished, test } from "vitest";

import { dropDatabase, generateTestDatabaseUrl } from "../../dev/databases.ts";
import { startDevServer } from "../../dev/dev-server.ts";

test("answers a running request and stops without waiting for the keep-alive timeout", async () => {
    const databaseUrl = generateTestDatabaseUrl();
    const server = await startDevServer({
        DATABASE_URL: databaseUrl,
        HOST: "127.0.0.1",
        PORT: "0",
    });
    onTestFinished(() => dropDatabase(databaseUrl));
    const request = createRequest(`${server.url}/auth/login`, {
        agent: new Agent({ keepAlive: true }),
        headers: { "Content-Type": "application/json", Expect: "100-continue" },
        method: "POST",
    });
    await once(request, "continue");

    const shutdown = server.stop();
    const [response] = await once(request.end("{}"), "response");
    response.resume();
    await shutdown;

    expect(response.statusCode).toBe(400);
});
