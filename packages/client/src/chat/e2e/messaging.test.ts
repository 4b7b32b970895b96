import { expect, it, vi } from "vitest";

import {
    createChannel,
    getChat,
    readMessages,
    readOverview,
    sendMessage,
    waitForOutbox,
} from "../../../test/chat";
import { createEncryptedChat, fetchBodies, fetchEpoch } from "../../../test/e2e";
import { searchMessages } from "../search/search-messages";

it("shows a message to its receiver and its sender", async () => {
    const { anna, channelId, marek } = await createEncryptedChat();

    await sendMessage(anna, { body: "hello", channelId });

    expect(await fetchBodies(marek, channelId)).toEqual(["hello"]);
    expect(await fetchBodies(anna, channelId)).toEqual(["hello"]);
});

it.each([true, false])(
    "applies a reply, an edit, a reaction and a pin (receiver online: %s)",
    async (isOnline) => {
        const { anna, channelId, marek } = await createEncryptedChat();
        const { messages } = getChat(anna);
        marek.setOnline(isOnline);

        const message = await sendMessage(anna, { body: "draft", channelId });
        await messages.sendMessage({ body: "reply", channelId, parentId: message.id });
        await messages.setReaction(message, "👍", true);
        await messages.setReaction(message, "👩‍⚕️", true);
        await messages.setReaction(message, "👍", false);
        await messages.setPinned(message, true);
        await messages.editMessage(message, "final");
        await waitForOutbox(anna);
        marek.setOnline(true);

        const reactions = [{ emoji: "👩‍⚕️", count: 1 }];
        await expect
            .poll(() => readMessages(marek, { channelId }))
            .toMatchObject([{ body: "final", isPinned: true, reactions, replyCount: 1 }]);
        expect(await readMessages(marek, { channelId, parentId: message.id })).toMatchObject([
            { body: "reply" },
        ]);
    },
);

it("counts a mention", async () => {
    const { anna, channelId, marek } = await createEncryptedChat();

    await sendMessage(anna, { body: `<@${marek.session.userId}> look`, channelId });

    await expect
        .poll(() => readOverview(marek, channelId))
        .toMatchObject({ mentionCount: 1, unreadCount: 1 });
});

it("reads on after more erased messages than the ratchet can skip", async () => {
    const { anna, channelId, marek } = await createEncryptedChat();
    const { messages } = getChat(anna);
    marek.setOnline(false);

    const message = await sendMessage(anna, { body: "0", channelId });
    for (let revision = 1; revision <= 205; revision += 1) {
        await messages.editMessage(message, String(revision));
    }
    await messages.deleteMessage(message);
    await messages.sendMessage({ body: "after", channelId });
    await expect
        .poll(() => readMessages(anna, { channelId }), { timeout: 150_000, interval: 500 })
        .toMatchObject([{}, { sendState: "sent" }]);
    marek.setOnline(true);

    expect(await fetchBodies(marek, channelId)).toEqual([null, "after"]);
    expect(await fetchEpoch(marek, channelId)).toBe(3);
}, 180_000);

it("merges the device's search results with the server's, newest first", async () => {
    const { anna, channelId, marek } = await createEncryptedChat();
    const plainChannelId = await createChannel(anna, [marek]);
    await sendMessage(anna, { body: "Übergabe eins", channelId });
    await sendMessage(anna, { body: "Übergabe zwei", channelId: plainChannelId });
    await sendMessage(anna, { body: "Übergabe drei", channelId });
    await sendMessage(anna, { body: "Dienstplan", channelId });

    await expect
        .poll(
            async () =>
                (await searchMessages(marek.session, { includesServer: true, query: "uberg" }))
                    .items,
        )
        .toMatchObject(["drei", "zwei", "eins"].map((word) => ({ body: `Übergabe ${word}` })));
});

it("no longer finds text that was edited away or deleted", async () => {
    const { anna, channelId } = await createEncryptedChat();
    const { messages } = getChat(anna);
    await messages.editMessage(await sendMessage(anna, { body: "rota", channelId }), "plan");
    await messages.deleteMessage(await sendMessage(anna, { body: "rota", channelId }));
    await waitForOutbox(anna);

    const { items } = await searchMessages(anna.session, {
        channelId,
        includesServer: true,
        query: "rota",
    });

    expect(items).toEqual([]);
});

it("reports progress while it decrypts a backlog", async () => {
    const { anna, channelId, marek } = await createEncryptedChat();
    marek.setOnline(false);
    for (let index = 0; index < 25; index += 1) {
        await getChat(anna).messages.sendMessage({ body: "hello", channelId });
    }
    await waitForOutbox(anna);
    const handleProgress = vi.fn();
    getChat(marek).e2e.progress.store.subscribe(({ tasks }) => void handleProgress(tasks));

    marek.setOnline(true);
    await fetchBodies(marek, channelId);

    expect(handleProgress).toHaveBeenCalledWith([{ channelId, kind: "decrypting", fraction: 0.8 }]);
    expect(handleProgress).toHaveBeenLastCalledWith([]);
});
