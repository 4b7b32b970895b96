import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import {
    createChannel,
    createChat,
    getMessage,
    listEvents,
    listMessages,
    requestSend,
    sendMessage,
} from "../support/chat.ts";
import { recordEvents } from "../support/sockets.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

describe("one send", () => {
    test("delivers the same event that the log returns", async () => {
        const { anna, channelId, marek } = await createChat(server);
        const events = recordEvents(marek.socket, "message:new");

        await sendMessage(anna, { channelId, mentionedUserIds: [marek.id] });

        await expect.poll(() => events).toEqual(await listEvents(marek, channelId, 1));
    });

    test("stores a resend once and acknowledges it alike", async () => {
        const { anna, channelId } = await createChat(server);
        const message = { channelId, id: randomUUID() };

        const acknowledgements = await Promise.all([1, 2, 3].map(() => requestSend(anna, message)));

        expect(acknowledgements).toEqual(Array(3).fill({ ok: true, sequenceNumber: 2 }));
        expect(await listMessages(anna, channelId)).toHaveLength(1);
    });

    test("refuses the id of another sender's message", async () => {
        const { anna, channelId, marek } = await createChat(server);
        const id = await sendMessage(anna, { channelId });

        expect(await requestSend(marek, { channelId, id })).toMatchObject({ code: "id_conflict" });
    });

    test("accepts 16,000 characters outside the Basic Multilingual Plane", async () => {
        const { anna, channelId } = await createChat(server);
        const body = "😀".repeat(16_000);

        expect((await getMessage(anna, await sendMessage(anna, { body, channelId }))).body).toBe(
            body,
        );
    });

    test.each([
        ["16,001 characters", "a".repeat(16_001), "message_too_long"],
        ["only white space", " \n ", "invalid_request"],
        ["a NUL character", "a\0b", "invalid_request"],
    ])("refuses a body with %s", async (_name, body, code) => {
        const { anna, channelId } = await createChat(server);

        expect(await requestSend(anna, { body, channelId })).toEqual({ ok: false, code });
    });

    test.each([null, 7, "text", [[]], { id: 1 }])("refuses the payload %j", async (payload) => {
        const { anna } = await createChat(server);

        expect(await anna.socket.emitWithAck("message:send", payload)).toEqual({
            ok: false,
            code: "invalid_request",
        });
    });

    test("refuses a deactivated member whose socket is still open", async () => {
        const { anna, channelId } = await createChat(server);
        await server.context.database
            .updateTable("users")
            .set({ status: "deactivated" })
            .where("id", "=", anna.id)
            .execute();

        expect(await requestSend(anna, { channelId })).toEqual({ ok: false, code: "deactivated" });
    });
});

describe("replies", () => {
    test("are counted on their parent", async () => {
        const { anna, channelId, marek } = await createChat(server);
        const parentId = await sendMessage(anna, { channelId });

        await Promise.all(
            [anna, marek, marek].map((member) => sendMessage(member, { channelId, parentId })),
        );

        const [lastReply] = await listMessages(anna, channelId, { parentId });
        expect(await getMessage(anna, parentId)).toMatchObject({
            lastReplyAt: lastReply?.createdAt,
            replierIds: [anna.id, marek.id].sort(),
            replyCount: 3,
        });
    });

    test("can follow their parent without waiting for its acknowledgement", async () => {
        const { anna, channelId } = await createChat(server);
        const parentId = randomUUID();
        const messages = [{ channelId }, { channelId, id: parentId }, { channelId, parentId }];

        await Promise.all(messages.map((message) => requestSend(anna, message)));

        expect(await getMessage(anna, parentId)).toMatchObject({ replyCount: 1 });
    });

    test("cannot have a parent in another channel", async () => {
        const { anna, channelId } = await createChat(server);
        const parentId = await sendMessage(anna, { channelId: await createChannel(anna) });

        expect(await requestSend(anna, { channelId, parentId })).toMatchObject({
            code: "not_found",
        });
    });

    test("cannot have a reply as their parent", async () => {
        const { anna, channelId } = await createChat(server);
        const rootId = await sendMessage(anna, { channelId });
        const parentId = await sendMessage(anna, { channelId, parentId: rootId });

        expect(await requestSend(anna, { channelId, parentId })).toMatchObject({
            code: "not_found",
        });
    });
});
