import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import {
    createChat,
    getMessage,
    listEvents,
    listMessages,
    requestChange,
    sendMessage,
} from "../support/chat.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

async function createChatWithMessage() {
    const chat = await createChat(server);
    const messageId = await sendMessage(chat.anna, { body: "original", channelId: chat.channelId });
    return { ...chat, messageId, reaction: { emoji: "👍", isActive: true, messageId } };
}

describe("editing and deleting", () => {
    test("replaces the body and records the time", async () => {
        const { anna, messageId } = await createChatWithMessage();

        await requestChange(anna, "message:edit", { body: "edited", messageId });

        expect(await getMessage(anna, messageId)).toMatchObject({
            body: "edited",
            editedAt: expect.any(String),
        });
    });

    test.each(["message:edit", "message:delete"])(
        "rejects %s by another member",
        async (eventName) => {
            const { marek, messageId } = await createChatWithMessage();

            expect(
                await requestChange(marek, eventName, { body: "edited", messageId }),
            ).toMatchObject({ code: "forbidden" });
        },
    );

    test("does not let a replayed edit overwrite a later one", async () => {
        const { anna, messageId } = await createChatWithMessage();
        const firstEdit = { body: "first", messageId, operationId: randomUUID() };
        await requestChange(anna, "message:edit", firstEdit);
        await requestChange(anna, "message:edit", { body: "second", messageId });

        expect(await requestChange(anna, "message:edit", firstEdit)).toMatchObject({ ok: true });

        expect(await getMessage(anna, messageId)).toMatchObject({ body: "second" });
    });

    test("keeps a deleted message in the history", async () => {
        const { anna, channelId, messageId } = await createChatWithMessage();

        await requestChange(anna, "message:delete", { messageId });

        expect(await listMessages(anna, channelId)).toMatchObject([{ body: null, deleted: true }]);
    });

    test("erases the text and reactions of a deleted message from the log", async () => {
        const { anna, channelId, messageId, reaction } = await createChatWithMessage();
        await requestChange(anna, "reaction:toggle", reaction);

        await requestChange(anna, "message:delete", { messageId });

        expect(JSON.stringify(await listEvents(anna, channelId))).not.toMatch(/original|👍/u);
    });

    test.each(["message:edit", "message:pin", "reaction:toggle"])(
        "rejects %s on a deleted message",
        async (eventName) => {
            const { anna, messageId, reaction } = await createChatWithMessage();
            await requestChange(anna, "message:delete", { messageId });

            const acknowledgement = await requestChange(anna, eventName, {
                ...reaction,
                body: "edited",
                isPinned: true,
            });

            expect(acknowledgement).toMatchObject({ code: "message_deleted" });
        },
    );
});

describe("reactions", () => {
    test("counts a member once per emoji", async () => {
        const { anna, marek, messageId, reaction } = await createChatWithMessage();

        for (const member of [anna, marek, marek]) {
            await requestChange(member, "reaction:toggle", reaction);
        }

        expect((await getMessage(anna, messageId)).reactions).toEqual({
            "👍": [anna.id, marek.id],
        });
    });

    test("removes only the caller's reaction", async () => {
        const { anna, marek, messageId, reaction } = await createChatWithMessage();
        await requestChange(anna, "reaction:toggle", reaction);
        await requestChange(marek, "reaction:toggle", reaction);

        await requestChange(anna, "reaction:toggle", { ...reaction, isActive: false });

        expect((await getMessage(anna, messageId)).reactions).toEqual({ "👍": [marek.id] });
    });

    test.each(["❤️", "👍🏽", "🇪🇺", "1️⃣", "👩🏻‍❤️‍💋‍👨🏿"])("returns %s unchanged", async (emoji) => {
        const { anna, messageId, reaction } = await createChatWithMessage();

        await requestChange(anna, "reaction:toggle", { ...reaction, emoji });

        expect((await getMessage(anna, messageId)).reactions).toEqual({ [emoji]: [anna.id] });
    });

    test("rejects text that is not an emoji", async () => {
        const { anna, reaction } = await createChatWithMessage();

        expect(
            await requestChange(anna, "reaction:toggle", { ...reaction, emoji: "__proto__" }),
        ).toMatchObject({ code: "invalid_request" });
    });

    test("rejects a member's 21st reaction to a message", async () => {
        const { anna, reaction } = await createChatWithMessage();
        for (let index = 0; index < 20; index += 1) {
            const emoji = String.fromCodePoint(0x1f600 + index);
            await requestChange(anna, "reaction:toggle", { ...reaction, emoji });
        }

        expect(await requestChange(anna, "reaction:toggle", reaction)).toMatchObject({
            code: "too_many_reactions",
        });
    });
});

describe("pins", () => {
    test("lists a message that another member pinned", async () => {
        const { anna, channelId, marek, messageId } = await createChatWithMessage();

        await requestChange(marek, "message:pin", { isPinned: true, messageId });

        const { body } = await anna.http.get(`/channels/${channelId}/pins`);
        expect(body.items).toMatchObject([{ id: messageId, isPinned: true }]);
    });

    test("rejects the 101st pin of a channel", async () => {
        const { anna, channelId, messageId } = await createChatWithMessage();
        const otherIds = await Promise.all(
            Array.from({ length: 100 }, () => sendMessage(anna, { channelId })),
        );
        await server.context.database
            .updateTable("messages")
            .set({ isPinned: true })
            .where("id", "in", otherIds)
            .execute();

        expect(
            await requestChange(anna, "message:pin", { isPinned: true, messageId }),
        ).toMatchObject({ code: "too_many_pins" });
    });
});
