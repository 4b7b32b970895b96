import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";

import { afterAll, expect, test } from "vitest";

import { getCallLinkToken } from "../../dev/fixtures/calls.ts";
import { connectRoom, requestGuestJoin } from "../support/calls.ts";
import { createChannel } from "../support/chat.ts";
import { createMember } from "../support/members.ts";
import { connectSocket } from "../support/sockets.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer({ MULTI_PROCESS: "true" });
const secondServer = await spawnSecondServer();

async function spawnSecondServer(): Promise<{ url: string }> {
    const child = spawn(process.execPath, ["--import", "tsx", "dev/test-main.ts"], {
        cwd: path.join(import.meta.dirname, "../.."),
        env: {
            ...process.env,
            MULTI_PROCESS: "true",
            TEST_DATABASE_URL: server.context.config.DATABASE_URL,
        },
        stdio: ["pipe", "pipe", "inherit"],
    });
    afterAll(async () => {
        child.kill("SIGTERM");
        await once(child, "exit");
    });
    const [addressLine] = await once(createInterface(child.stdout), "line");
    return JSON.parse(addressLine);
}

function selectServer(index: number): { url: string } {
    return index % 2 === 0 ? server : secondServer;
}

test("admits exactly 50 of 60 simultaneous joins across two processes", async () => {
    const host = await createMember(server);
    const members = await Promise.all(
        Array.from({ length: 60 }, () => createMember(server, { orgId: host.orgId })),
    );
    const channelId = await createChannel(host, members);
    const callId: string = (await host.http.post("/calls").send({ channelId })).body.id;
    const sockets = await Promise.all(
        members.map((member, index) => connectSocket(selectServer(index), member)),
    );

    const results = await Promise.all(
        sockets.map((socket) => socket.emitWithAck("call:join", { callId })),
    );

    expect(results.filter(({ ok }) => !ok)).toEqual(Array(10).fill({ code: "full", ok: false }));
    expect((await host.http.get(`/calls/${callId}`)).body.participantCount).toBe(50);
});

test("frees the slot of a vanished client, and the lists on both processes agree", async () => {
    const host = await createMember(server);
    const token = await getCallLinkToken(
        server.context,
        (await host.http.post("/calls").send({})).body.id,
    );
    async function joinThroughServer(index: number) {
        const target = selectServer(index);
        return connectRoom(target, (await requestGuestJoin(target, token)).body);
    }
    const remaining = [await joinThroughServer(0), await joinThroughServer(1)];
    const vanished = await joinThroughServer(1);

    vanished.socket.off("call:ping");
    await vanished.socket.emitWithAck("call:heartbeat", {});
    // The processes have separate clocks, so the test ages the last heartbeat instead.
    await server.context.database
        .updateTable("callParticipants")
        .set({ expiresAt: new Date(0) })
        .where("id", "=", vanished.participantId)
        .execute();

    await expect.poll(() => vanished.socket.connected).toBe(false);
    for (const room of remaining) {
        await expect
            .poll(room.listParticipantIds)
            .toEqual(remaining.map(({ participantId }) => participantId));
    }
});
