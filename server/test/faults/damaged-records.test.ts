import { expect, test } from "vitest";

import {
    createChat,
    getMessage,
    listEvents,
    listMessages,
    requestChange,
    sendMessage,
} from "../support/chat.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer({ LOG_LEVEL: "silent" });
const { database } = server.context;
const DAMAGED_CIPHERTEXT = Buffer.from([0, 1, 2]);
const PLACEHOLDER = { body: null, unreadableReason: "undecryptable" };

/** Creates a channel whose second and newest message is damaged. */
async function createDamagedChat() {
    const { anna, channelId } = await createChat(server);
    await sendMessage(anna, { body: "intact", channelId });
    const messageId = await sendMessage(anna, { channelId });
    await database
        .updateTable("messages")
        .set({ encryptedBody: DAMAGED_CIPHERTEXT })
        .where("id", "=", messageId)
        .execute();
    return { anna, channelId };
}

test("lists a damaged message as a placeholder beside intact ones", async () => {
    const { anna, channelId } = await createDamagedChat();

    expect(await listMessages(anna, channelId)).toMatchObject([PLACEHOLDER, { body: "intact" }]);
});

test("lists the event of a damaged message", async () => {
    const { anna, channelId } = await createDamagedChat();

    expect((await listEvents(anna, channelId)).at(-1)).toMatchObject({ message: PLACEHOLDER });
});

test("lists a channel whose last message is damaged", async () => {
    const { anna } = await createDamagedChat();

    expect((await anna.http.get("/channels")).body.items).toMatchObject([
        { lastMessage: PLACEHOLDER },
    ]);
});

test("omits a damaged reaction", async () => {
    const { anna, channelId } = await createChat(server);
    const messageId = await sendMessage(anna, { channelId });
    await requestChange(anna, "reaction:toggle", { emoji: "👍", isActive: true, messageId });

    await database
        .updateTable("reactions")
        .set({ encryptedEmoji: DAMAGED_CIPHERTEXT })
        .returning("messageId")
        .executeTakeFirstOrThrow();

    expect((await getMessage(anna, messageId)).reactions).toEqual({});
});
