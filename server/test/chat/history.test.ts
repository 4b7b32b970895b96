import { describe, expect, test } from "vitest";

import {
    createChat,
    getChannel,
    listMessages,
    requestChange,
    sendMessage,
} from "../support/chat.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

/** `anna` sends the bodies "1" to `messageCount`, whose sequence numbers start at 2. */
async function createHistory(messageCount: number) {
    const chat = await createChat(server);
    const messageIds = await Promise.all(
        Array.from({ length: messageCount }, (_value, index) =>
            sendMessage(chat.anna, { body: String(index + 1), channelId: chat.channelId }),
        ),
    );
    return {
        ...chat,
        messageIds,
        markRead: (lastReadSequenceNumber: number) =>
            chat.marek.http
                .put(`/channels/${chat.channelId}/read-state`)
                .send({ lastReadSequenceNumber })
                .expect(204),
        listUnread: async () => (await getChannel(chat.marek, chat.channelId)).unreadMessages,
    };
}

describe("history", () => {
    test("continues backwards from a cursor after a new message", async () => {
        const { anna, channelId } = await createHistory(3);
        const { body } = await anna.http.get(`/channels/${channelId}/messages`).query({ limit: 2 });
        await sendMessage(anna, { channelId });

        expect(await listMessages(anna, channelId, { cursor: body.nextCursor })).toMatchObject([
            { body: "1" },
        ]);
    });

    test("returns the page around an index", async () => {
        const { anna, channelId } = await createHistory(9);

        const messages = await listMessages(anna, channelId, { before: 7, limit: 3 });

        expect(messages.map((message) => message.body)).toEqual(["6", "5", "4"]);
    });

    test("does not return the thread of another channel", async () => {
        const {
            anna,
            channelId,
            messageIds: [parentId],
        } = await createHistory(1);
        await sendMessage(anna, { channelId, parentId });
        const other = await createChat(server);

        expect(await listMessages(other.anna, other.channelId, { parentId })).toEqual([]);
    });

    test("refuses a sequence number beyond the integer range", async () => {
        const { anna, channelId } = await createChat(server);

        await anna.http
            .get(`/channels/${channelId}/events`)
            .query({ after: 2 ** 31 })
            .expect(400);
    });
});

describe("read state", () => {
    test("lists the messages after the read position as unread", async () => {
        const { listUnread, markRead } = await createHistory(3);

        await markRead(3);

        expect(await listUnread()).toEqual([{ isMention: false, sequenceNumber: 4 }]);
    });

    test("never moves backwards", async () => {
        const { listUnread, markRead } = await createHistory(3);
        await markRead(4);

        await markRead(2);

        expect(await listUnread()).toEqual([]);
    });

    test("cannot cover future messages", async () => {
        const { anna, channelId, listUnread, markRead } = await createHistory(1);
        await markRead(1000);

        await sendMessage(anna, { channelId });

        expect(await listUnread()).toHaveLength(1);
    });

    test("ignores own messages, replies and deleted messages", async () => {
        const {
            anna,
            channelId,
            listUnread,
            marek,
            messageIds: [messageId],
        } = await createHistory(1);

        await sendMessage(marek, { channelId });
        await sendMessage(anna, { channelId, parentId: messageId });
        await requestChange(anna, "message:delete", { messageId });

        expect(await listUnread()).toEqual([]);
    });

    test("stops counting at 100", async () => {
        const { listUnread } = await createHistory(105);

        expect(await listUnread()).toHaveLength(100);
    });
});
