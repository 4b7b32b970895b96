import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { notifyMember } from "../../src/modules/notifications/index.ts";
import { createAdminAndMember } from "../support/accounts.ts";
import { addDevice, createMember } from "../support/members.ts";
import { connectSocket, recordEvents } from "../support/sockets.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();
const notification = { actorId: null, kind: "task", targetId: randomUUID() } as const;

async function recordNotifications(device: { accessToken: string }) {
    return recordEvents(await connectSocket(server, device), "notification:new");
}

test("reaches every device of every recipient", async () => {
    const { admin, member } = await createAdminAndMember(server);
    const eventsByDevice = await Promise.all(
        [admin, member, await addDevice(server, member)].map(recordNotifications),
    );

    notifyMember(server.context, [admin.id, member.id], notification);

    await expect
        .poll(() => eventsByDevice)
        .toEqual([[notification], [notification], [notification]]);
});

test("skips the member who caused it", async () => {
    const member = await createMember(server);
    const events = await recordNotifications(member);

    notifyMember(server.context, member.id, { ...notification, actorId: member.id });
    notifyMember(server.context, member.id, notification);

    await expect.poll(() => events).toEqual([notification]);
});
