import type { Socket } from "socket.io-client";

import { expect, test } from "vitest";

import { MINUTE_MS } from "../../src/clock.ts";
import { connectMember, createChat } from "../support/chat.ts";
import { addDevice } from "../support/members.ts";
import { connectSocket, recordEvents, waitForDelivery } from "../support/sockets.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

async function reportPresence(socket: Socket, isPresent = true): Promise<void> {
    await socket.emitWithAck("presence:report", { isPresent });
}

async function watchMembers(socket: Socket, userIds: string[]): Promise<string[]> {
    return (await socket.emitWithAck("presence:watch", { userIds })).presentUserIds;
}

test("tells a watcher when a member arrives and disconnects", async () => {
    const { anna, marek } = await createChat(server);
    const updates = recordEvents(marek.socket, "presence:update");
    await watchMembers(marek.socket, [anna.id]);

    await reportPresence(anna.socket);
    anna.socket.close();

    await expect
        .poll(() => updates)
        .toEqual([
            { isPresent: true, userId: anna.id },
            { isPresent: false, userId: anna.id },
        ]);
});

test("sends nothing to a member who has stopped watching", async () => {
    const { anna, marek } = await createChat(server);
    const updates = recordEvents(marek.socket, "presence:update");
    await watchMembers(marek.socket, [anna.id]);
    await watchMembers(marek.socket, []);

    await reportPresence(anna.socket);

    await waitForDelivery(marek);
    expect(updates).toEqual([]);
});

test("sends nothing to a watcher in another org", async () => {
    const [anna, nora] = await Promise.all([connectMember(server), connectMember(server)]);
    const updates = recordEvents(nora.socket, "presence:update");
    await watchMembers(nora.socket, [anna.id]);

    await reportPresence(anna.socket);

    await waitForDelivery(nora);
    expect(updates).toEqual([]);
});

test("keeps a member present while another device is", async () => {
    const { anna, marek } = await createChat(server);
    await reportPresence(await connectSocket(server, await addDevice(server, anna)));
    await reportPresence(anna.socket);

    await reportPresence(anna.socket, false);

    expect(await watchMembers(marek.socket, [anna.id])).toEqual([anna.id]);
});

test("ends a lease that is not renewed", async () => {
    const { anna, marek } = await createChat(server);
    await reportPresence(anna.socket);

    server.clock.advance(3 * MINUTE_MS);

    expect(await watchMembers(marek.socket, [anna.id])).toEqual([]);
});
