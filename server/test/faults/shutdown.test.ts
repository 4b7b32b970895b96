import type { IncomingMessage } from "node:http";

import { once } from "node:events";
import { Agent, get, request } from "node:http";
import { finished } from "node:stream/promises";

import { expect, onTestFinished, test, vi } from "vitest";

import { dropDatabase, generateTestDatabaseUrl } from "../../dev/databases.ts";
import { startDevServer } from "../../dev/dev-server.ts";
import { DRAIN_TIMEOUT_MS } from "../../src/http/http-server.ts";
import { connectMember } from "../support/chat.ts";
import { computeSha256, startUpload } from "../support/files.ts";
import { generateIntegers } from "../support/random.ts";

const SEED = 9;
const CONTENT_BYTES = 256 * 1024;

/** Starts a server, and on it an upload whose `content` is not sent yet. */
async function startPendingUpload() {
    const databaseUrl = generateTestDatabaseUrl();
    const server = await startDevServer({
        DATABASE_URL: databaseUrl,
        HOST: "127.0.0.1",
        PORT: "0",
    });
    onTestFinished(() => dropDatabase(databaseUrl));
    const member = await connectMember(server);
    const content = Buffer.alloc(CONTENT_BYTES, "content");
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
    return { agent, content, member, server, upload };
}

test("finishes a running upload at shutdown, and then closes its keep-alive connection", async () => {
    const { agent, content, member, server, upload } = await startPendingUpload();
    const [offset = 0] = generateIntegers({ count: 1, max: CONTENT_BYTES - 1, seed: SEED });
    upload.write(content.subarray(0, offset));

    const shutdown = server.stop();
    await expect.poll(() => member.socket.connected).toBe(false);
    const response: IncomingMessage = (
        await once(upload.end(content.subarray(offset)), "response")
    )[0];
    await finished(response.resume());

    expect(response.statusCode).toBe(204);
    await expect(
        once(get(`${server.url}/health`, { agent }), "response").then(() => "served"),
    ).rejects.toThrow();
    await shutdown;
});

test("closes a stalled upload after the drain timeout", async () => {
    const { server, upload } = await startPendingUpload();
    const failure = once(upload, "error");
    vi.useFakeTimers({ toFake: ["setTimeout"] });

    const shutdown = server.stop();
    vi.advanceTimersByTime(DRAIN_TIMEOUT_MS);
    vi.useRealTimers();

    expect(await failure).toMatchObject([{ code: "ECONNRESET" }]);
    await shutdown;
});
