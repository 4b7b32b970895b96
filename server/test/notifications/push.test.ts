import type { ChatMember } from "../support/chat.ts";
import type { TestMember } from "../support/members.ts";

import { randomUUID } from "node:crypto";
import { createServer } from "node:http";

import express from "express";
import { afterAll, expect, test } from "vitest";

import { listenOnPort } from "../../src/http/listen.ts";
import { deliverNotifications, notifyMember } from "../../src/modules/notifications/index.ts";
import { connectMember, createChannel, sendMessage } from "../support/chat.ts";
import { addDevice, createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";

const receivedPushes: { data: object; token: string }[] = [];
/** The gateway answers 503 to the first request for each of these tokens. */
const failingTokens = new Set<string>();
const gateway = createServer(
    express().use(express.json(), (request, response) => {
        if (failingTokens.delete(request.body.pushes[0].token)) {
            response.status(503);
        } else if (request.headers.authorization === "Bearer gateway-secret") {
            receivedPushes.push(...request.body.pushes);
        }
        response.end();
    }),
);
const port = await listenOnPort(gateway, { host: "127.0.0.1", port: 0, variableName: "PORT" });
afterAll(() => void gateway.close());
const server = await startTestServer({
    PUSH_GATEWAY_SECRET: "gateway-secret",
    PUSH_GATEWAY_URL: `http://127.0.0.1:${port}`,
});
const task = { actorId: randomUUID(), kind: "task", targetId: randomUUID() } as const;

async function registerDevice(device: TestMember) {
    const kinds = ["task", "mention", "channel_message"];
    await device.http
        .put("/me/push-registration")
        .send({ kinds, token: device.caller.deviceId })
        .expect(204);
}

function listPushes({ caller }: TestMember) {
    return receivedPushes.filter(({ token }) => token === caller.deviceId).map(({ data }) => data);
}

/** One request carries all pushes of a notification, so this also waits for those of other devices. */
async function waitForPush(device: TestMember) {
    await expect.poll(() => listPushes(device)).not.toEqual([]);
}

async function createRegisteredChannel(): Promise<
    Record<"anna" | "marek" | "sofia", ChatMember> & { channelId: string }
> {
    const anna = await connectMember(server);
    const marek = await connectMember(server, { orgId: anna.orgId });
    const sofia = await connectMember(server, { orgId: anna.orgId });
    await Promise.all([anna, marek, sofia].map(registerDevice));
    return { anna, channelId: await createChannel(anna, [marek, sofia]), marek, sofia };
}

test("tells apps that it has a push gateway", async () => {
    const { http } = await createMember(server);

    expect((await http.get("/server-info")).body).toMatchObject({ hasPushGateway: true });
});

test("pushes only the kind and the id, and only of the registered kinds", async () => {
    const member = await createMember(server);
    await registerDevice(member);

    deliverNotifications(server.context, [
        { notification: { ...task, kind: "mail" }, userIds: [member.id] },
        { notification: task, userIds: [member.id] },
    ]);

    await waitForPush(member);
    expect(listPushes(member)).toEqual([{ kind: "task", targetId: task.targetId }]);
});

test("repeats a request that the gateway refused", async () => {
    const member = await createMember(server);
    await registerDevice(member);
    failingTokens.add(member.caller.deviceId);

    notifyMember(server.context, member.id, task);

    await expect.poll(() => listPushes(member)).toHaveLength(1);
});

test("does not push to a device whose app is open", async () => {
    const openDevice = await connectMember(server);
    const closedDevice = await addDevice(server, openDevice);
    await Promise.all([openDevice, closedDevice].map(registerDevice));
    await openDevice.socket.emitWithAck("presence:report", { isPresent: true });

    notifyMember(server.context, openDevice.id, task);

    await waitForPush(closedDevice);
    expect(listPushes(openDevice)).toEqual([]);
});

test("deletes the token of a revoked device", async () => {
    const member = await createMember(server);
    await registerDevice(member);

    await member.http.delete(`/devices/${member.caller.deviceId}`).expect(204);

    const rows = await server.context.database
        .selectFrom("pushRegistrations")
        .select("token")
        .where("orgId", "=", member.orgId)
        .execute();
    expect(rows).toEqual([]);
});

test("pushes a channel message to neither its sender nor a member who muted it", async () => {
    const { anna, channelId, marek, sofia } = await createRegisteredChannel();
    await sofia.http.put(`/channels/${channelId}/mute-state`).send({ isMuted: true }).expect(204);

    const targetId = await sendMessage(anna, { channelId });

    await waitForPush(marek);
    expect([anna, marek, sofia].map(listPushes)).toEqual([
        [],
        [{ channelId, kind: "channel_message", targetId }],
        [],
    ]);
});

test("pushes once to a mentioned member", async () => {
    const { anna, channelId, marek, sofia } = await createRegisteredChannel();

    const targetId = await sendMessage(anna, { channelId, mentionedUserIds: [marek.id] });

    await Promise.all([marek, sofia].map(waitForPush));
    expect(listPushes(marek)).toEqual([{ channelId, kind: "mention", targetId }]);
});
