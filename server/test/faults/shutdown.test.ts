import type { IncomingMessage } from "node:http";

import { once } from "node:events";
import { Agent, get, request } from "node:http";
import { finished } from "node:stream/promises";

import { expect, onTestFinished, test } from "vitest";

import { dropDatabase, generateTestDatabaseUrl } from "../../dev/databases.ts";
import { startDevServer } from "../../dev/dev-server.ts";
import { connectMember } from "../support/chat.ts";
import { computeSha256, startUpload } from "../support/files.ts";

test("finishes a running upload at shutdown, and then closes its keep-alive connection", async () => {
    const databaseUrl = generateTestDatabaseUrl();
    const server = await startDevServer({
        DATABASE_URL: databaseUrl,
        HOST: "127.0.0.1",
        PORT: "0",
    });
    onTestFinished(() => dropDatabase(databaseUrl));
    const member = await connectMember(server);
    const content = Buffer.from("content");
    const file = await startUpload(member, content.length);
    const agent = new Agent({ keepAlive: true });
    const upload = request(`${server.url}/files/${file.id}/parts/0`, {
        agent,
        headers: {
            Authorization: `Bearer ${member.accessToken}`,
            "Content-SHA256": computeSha256(content),
            Expect: "100-continue",
        },
        method: "PUT",
    });
    await once(upload, "continue");

    const shutdown = server.stop();
    await expect.poll(() => member.socket.connected).toBe(false);
    const response: IncomingMessage = (await once(upload.end(content), "response"))[0];
    await finished(response.resume());

    expect(response.statusCode).toBe(204);
    await expect(
        once(get(`${server.url}/health`, { agent }), "response").then(() => "served"),
    ).rejects.toThrow();
    await shutdown;
});
