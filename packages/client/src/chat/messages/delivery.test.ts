import { startServer } from "@kontor/testing/server";
import { expect, it, onTestFinished, vi } from "vitest";

import {
    createChat,
    getChat,
    listNumbers,
    readBodies,
    readMessages,
    readOverview,
    sendMessage,
    waitForOutbox,
} from "../../../test/chat";
import { MAX_MESSAGE_LENGTH } from "./message-actions";

const OVERSIZED_BODY = "a".repeat(MAX_MESSAGE_LENGTH + 1);

/** The server stores "once", and `anna` receives neither the event nor the acknowledgement. */
async function loseAcknowledgement({
    anna,
    channelId,
    marek,
}: Awaited<ReturnType<typeof createChat>>) {
    anna.dropResponses();
    const id = await getChat(anna).messages.sendMessage({ body: "once", channelId });
    await expect.poll(() => readBodies(marek, channelId)).toEqual(["once"]);
    anna.setOnline(false);
    return { channelId, id };
}

it("shows a message that is sent offline as queued", async () => {
    const { anna, channelId } = await createChat();
    anna.setOnline(false);

    await getChat(anna).messages.sendMessage({ body: "hello", channelId });

    expect(await readMessages(anna, { channelId })).toMatchObject([
        { body: "hello", isOwn: true, sendState: "queued" },
    ]);
});

it("delivers queued messages once and in order after an app restart", async () => {
    const { anna, channelId, marek } = await createChat();
    anna.setOnline(false);
    for (const body of listNumbers(1, 5)) {
        await getChat(anna).messages.sendMessage({ body, channelId });
    }

    await anna.restart();
    anna.setOnline(true);

    await expect.poll(() => readBodies(marek, channelId)).toEqual(listNumbers(1, 5));
});

it("stores a message once when its acknowledgement is lost", async () => {
    const chat = await createChat();
    await loseAcknowledgement(chat);

    chat.anna.setOnline(true);

    await waitForOutbox(chat.anna);
    expect(await readMessages(chat.anna, chat)).toMatchObject([
        { body: "once", sendState: "sent" },
    ]);
});

it("deletes a message whose acknowledgement was lost", async () => {
    const chat = await createChat();
    const message = await loseAcknowledgement(chat);

    await getChat(chat.anna).messages.deleteMessage(message);
    chat.anna.setOnline(true);

    await expect.poll(() => readMessages(chat.marek, chat)).toMatchObject([{ deleted: true }]);
});

it("stores a message once when it is resent after both sides restart", async () => {
    const server = await startServer();
    onTestFinished(server.stop);
    const chat = await createChat(server);
    await loseAcknowledgement(chat);

    await Promise.all([server.restart(), chat.anna.restart()]);
    chat.anna.setOnline(true);

    await waitForOutbox(chat.anna);
    const { data } = await chat.anna.session.api.listMessages(chat.channelId);
    expect(data.items).toMatchObject([{ body: "once" }]);
});

it("delivers the messages that both sides send during a reconnect", async () => {
    const { anna, channelId, marek } = await createChat();
    anna.setOnline(false);

    anna.setOnline(true);
    await Promise.all([
        sendMessage(anna, { body: "a", channelId }),
        sendMessage(marek, { body: "b", channelId }),
    ]);

    await expect.poll(async () => (await readBodies(anna, channelId)).sort()).toEqual(["a", "b"]);
    await expect
        .poll(() => readBodies(marek, channelId))
        .toEqual(await readBodies(anna, channelId));
});

it("takes order and time from the server when the device clock is wrong", async () => {
    const { anna, channelId, marek } = await createChat();
    await sendMessage(marek, { body: "first", channelId });
    const actualTime = Date.now();
    vi.useFakeTimers({ now: new Date("2001-01-01"), shouldAdvanceTime: true, toFake: ["Date"] });
    onTestFinished(() => void vi.useRealTimers());

    await sendMessage(anna, { body: "second", channelId });

    const messages = await readMessages(anna, { channelId });
    expect(messages).toMatchObject([{ body: "first" }, { body: "second" }]);
    expect(Date.parse(messages[1]?.createdAt ?? "")).toBeGreaterThanOrEqual(actualTime);
});

it("keeps the text of a refused send", async () => {
    const { anna, channelId } = await createChat();

    await sendMessage(anna, { body: OVERSIZED_BODY, channelId });

    expect(await readMessages(anna, { channelId })).toMatchObject([
        { body: OVERSIZED_BODY, failure: { code: "message_too_long" }, sendState: "failed" },
    ]);
});

it("delivers the message that follows a refused one", async () => {
    const { anna, channelId, marek } = await createChat();

    await sendMessage(anna, { body: OVERSIZED_BODY, channelId });
    await sendMessage(anna, { body: "next", channelId });

    await expect.poll(() => readBodies(marek, channelId)).toEqual(["next"]);
});

it("removes a refused send on discard", async () => {
    const { anna, channelId } = await createChat();
    const { id } = await sendMessage(anna, { body: OVERSIZED_BODY, channelId });

    await getChat(anna).messages.discardOperation(id);

    expect(await readBodies(anna, channelId)).toEqual([]);
});

async function sendAfterRemoval() {
    const chat = await createChat();
    const { anna, channelId, marek, members } = chat;
    await sendMessage(marek, { body: "history", channelId });
    marek.setOnline(false);
    const messageId = await getChat(marek).messages.sendMessage({ body: "unsent", channelId });
    await getChat(anna).channels.removeMember(channelId, members.marek.id);
    marek.setOnline(true);
    await expect
        .poll(() => readOverview(marek, channelId))
        .toMatchObject({ hasFailedSend: true, isMember: false });
    return { ...chat, messageId };
}

it("keeps only the unsent text of a channel from which the member was removed", async () => {
    const { channelId, marek } = await sendAfterRemoval();

    expect(await readBodies(marek, channelId)).toEqual(["unsent"]);
});

it("delivers a refused send on retry", async () => {
    const { anna, channelId, marek, members, messageId } = await sendAfterRemoval();
    await getChat(anna).channels.addMembers(channelId, [members.marek.id]);

    await getChat(marek).messages.retryOperation(messageId);

    await expect.poll(() => readBodies(anna, channelId)).toEqual(["history", "unsent"]);
});
