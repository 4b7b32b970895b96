import { setImmediate } from "node:timers/promises";

import { sql } from "kysely";
import { Pool } from "pg";
import { expect, onTestFinished, test, vi } from "vitest";

import { subscribeMembers } from "../../src/modules/chat/members/subscriptions.ts";
import { getChannelRoom } from "../../src/modules/chat/rooms.ts";
import { connectProcessRelay } from "../../src/realtime/process-relay.ts";
import { getUserRoom } from "../../src/realtime/rooms.ts";
import { createSocketServer } from "../../src/realtime/socket-server.ts";
import { connectMember, createChannel, sendMessage } from "../support/chat.ts";
import { generateIntegers } from "../support/random.ts";
import { connectSocket, recordEvents } from "../support/sockets.ts";
import { startTestServer } from "../support/test-server.ts";

const SEED = 9;

const environment = { LOG_LEVEL: "silent", MULTI_PROCESS: "true" };
const server = await startTestServer(environment);
const secondServer = await startTestServer({
    ...environment,
    DATABASE_URL: server.context.config.DATABASE_URL,
});

async function connectToBothProcesses() {
    const admin = await connectMember(server, { role: "admin" });
    return { admin, member: await connectMember(secondServer, { orgId: admin.orgId }) };
}

/** Ends the connections on which the processes listen to each other, and waits for new ones. */
async function interruptRelay(): Promise<void> {
    const { database } = server.context;
    const listeners = sql`pg_stat_activity WHERE datname = current_database() AND query = 'LISTEN process_relay'`;
    await sql`SELECT pg_terminate_backend(pid, 10000) FROM ${listeners}`.execute(database);
    await expect
        .poll(
            async () =>
                (await sql`SELECT pid FROM ${listeners} AND state = 'idle'`.execute(database)).rows,
        )
        .toHaveLength(2);
}

test("delivers a message of a new channel to a member on another process", async () => {
    const { admin, member } = await connectToBothProcesses();
    const memberships = recordEvents(member.socket, "channel:membership");
    const messages = recordEvents(member.socket, "message:new");
    const channelId = await createChannel(admin, [member]);
    await expect.poll(() => memberships).toEqual([{ channelId }]);

    const id = await sendMessage(admin, { channelId });

    await expect.poll(() => messages).toMatchObject([{ message: { id } }]);
});

test("closes a deactivated member's socket on another process", async () => {
    const { admin, member } = await connectToBothProcesses();
    const events = recordEvents(member.socket, "session:ended");

    await admin.http.post(`/members/${member.id}/deactivate`).expect(204);

    await expect.poll(() => member.socket.connected).toBe(false);
    expect(events).toEqual([{ code: "deactivated" }]);
});

test("relays events of mixed sizes in the order in which they were emitted", async () => {
    const { member } = await connectToBothProcesses();
    const events = recordEvents<{ resource: string }>(member.socket, "resource:changed");
    const lengths = generateIntegers({ count: 50, max: 20_000, seed: SEED });

    for (const length of lengths) {
        server.context.realtime.invalidateResource(getUserRoom(member.id), "x".repeat(length));
        await setImmediate();
    }

    // The directory change that announced the admin can arrive after the member has connected.
    const listTestEvents = () => events.filter(({ resource }) => resource.startsWith("x"));
    await expect.poll(() => listTestEvents().length).toBe(lengths.length);
    expect(listTestEvents().map(({ resource }) => resource.length)).toEqual(lengths);
});

test("takes a removed member out of a room if their addition arrives late", async () => {
    const { admin, member } = await connectToBothProcesses();
    const channelId = await createChannel(admin, []);
    const memberships = recordEvents(member.socket, "channel:membership");

    subscribeMembers(server.context, channelId, [member.id]);

    await expect.poll(() => memberships).toEqual([{ channelId }]);
    const sockets = [...secondServer.context.realtime.getLocalSockets()];
    await expect
        .poll(() => sockets.some(({ rooms }) => rooms.has(getChannelRoom(channelId))))
        .toBe(false);
});

test("relays a revocation whose first notification failed", async () => {
    const member = await connectMember(secondServer);
    const events = recordEvents(member.socket, "session:ended");
    const { config, logger } = server.context;
    const pool = new Pool({ connectionString: config.DATABASE_URL });
    onTestFinished(() => pool.end());
    const options = { config, logger, onSignal: vi.fn(), pool };
    const relay = await connectProcessRelay(createSocketServer(), options);
    onTestFinished(relay.close);
    vi.spyOn(pool, "query").mockRejectedValueOnce(new Error("The connection was cut"));

    relay.sendMessage({ type: "close", rooms: getUserRoom(member.id), code: "deactivated" });

    await expect.poll(() => events).toEqual([{ code: "deactivated" }]);
});

test("closes the sockets that can have missed a removal while the relay was down", async () => {
    const { member } = await connectToBothProcesses();

    await interruptRelay();

    await expect.poll(() => member.socket.connected).toBe(false);
});

test("relays again after an interruption", async () => {
    const { admin, member } = await connectToBothProcesses();
    const channelId = await createChannel(admin, [member]);
    await interruptRelay();
    await expect.poll(() => admin.socket.connected || member.socket.connected).toBe(false);
    const messages = recordEvents(await connectSocket(secondServer, member), "message:new");

    await sendMessage({ ...admin, socket: await connectSocket(server, admin) }, { channelId });

    await expect.poll(() => messages).toHaveLength(1);
});
