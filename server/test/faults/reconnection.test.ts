import { expect, test } from "vitest";

import { createMember } from "../support/members.ts";
import { connectSocket } from "../support/sockets.ts";
import { startTestServer } from "../support/test-server.ts";

const SOCKET_COUNT = 300;

const server = await startTestServer();

test("admits simultaneous connections without queueing them all in the database pool", async () => {
    const member = await createMember(server);
    const { pool } = server.context;
    let maxWaitingCount = 0;
    pool.on("release", () => {
        maxWaitingCount = Math.max(maxWaitingCount, pool.waitingCount);
    });

    await Promise.all(Array.from({ length: SOCKET_COUNT }, () => connectSocket(server, member)));

    expect(maxWaitingCount).toBeLessThan(SOCKET_COUNT / 2);
});
