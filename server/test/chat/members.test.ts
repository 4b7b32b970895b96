import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import {
    connectMember,
    createChat,
    getChannel,
    listMessages,
    requestSend,
    sendMessage,
} from "../support/chat.ts";
import { recordEvents, waitForDelivery } from "../support/sockets.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

async function createChatWithAddedMember() {
    const { anna, channelId } = await createChat(server);
    await sendMessage(anna, { body: "earlier", channelId });
    const sofia = await connectMember(server, { orgId: anna.orgId });
    await anna.http
        .post(`/channels/${channelId}/members`)
        .send({ userIds: [sofia.id] })
        .expect(204);
    return { anna, channelId, sofia };
}

async function insertUsers(orgId: string, count: number, status: "active" | "deactivated") {
    const userIds = Array.from({ length: count }, () => randomUUID());
    await server.context.database
        .insertInto("users")
        .values(
            userIds.map((id) => ({
                displayName: id,
                email: `${id}@test.example`,
                id,
                orgId,
                role: "member",
                status,
            })),
        )
        .execute();
    return userIds;
}

test("delivers later messages to the open socket of an added member", async () => {
    const { anna, channelId, sofia } = await createChatWithAddedMember();
    const events = recordEvents(sofia.socket, "message:new");

    await sendMessage(anna, { body: "later", channelId });

    await expect.poll(() => events).toMatchObject([{ message: { body: "later" } }]);
});

test("shows an added member the history as read", async () => {
    const { channelId, sofia } = await createChatWithAddedMember();

    expect(await listMessages(sofia, channelId)).toMatchObject([{ body: "earlier" }]);
    expect((await getChannel(sofia, channelId)).unreadMessages).toEqual([]);
});

test("refuses a deactivated member", async () => {
    const { anna, channelId } = await createChat(server);
    const userIds = await insertUsers(anna.orgId, 1, "deactivated");

    const response = await anna.http.post(`/channels/${channelId}/members`).send({ userIds });

    expect(response.body.code).toBe("member_not_active");
});

test("admits 5,000 members and refuses the next", async () => {
    const { anna, channelId } = await createChat(server);
    const [extraId, ...userIds] = await insertUsers(anna.orgId, 4999, "active");
    await anna.http.post(`/channels/${channelId}/members`).send({ userIds }).expect(204);

    const response = await anna.http
        .post(`/channels/${channelId}/members`)
        .send({ userIds: [extraId] });

    expect(response.body.code).toBe("channel_full");
});

test("delivers no later message to a removed member", async () => {
    const { anna, channelId, marek } = await createChat(server);
    const events = recordEvents(marek.socket, "message:new");
    await anna.http.delete(`/channels/${channelId}/members/${marek.id}`).expect(204);

    await sendMessage(anna, { channelId });

    await waitForDelivery(marek);
    expect(events).toEqual([]);
});

test("refuses a send by a member who has left", async () => {
    const { channelId, marek } = await createChat(server);
    await marek.http.delete(`/channels/${channelId}/members/${marek.id}`).expect(204);

    expect(await requestSend(marek, { channelId })).toEqual({ ok: false, code: "not_found" });
});

test("refuses a removal by a member who is not the creator", async () => {
    const { anna, channelId, marek } = await createChat(server);

    await marek.http.delete(`/channels/${channelId}/members/${anna.id}`).expect(403);
});
