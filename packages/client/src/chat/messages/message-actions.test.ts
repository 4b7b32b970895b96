import { expect, it } from "vitest";

import {
    createChat,
    getChat,
    readBodies,
    readMessages,
    readOverview,
    sendMessage,
    sendNumberedMessages,
    waitForOutbox,
} from "../../../test/chat";
import { signInDevice } from "../../../test/clients";
import { countOutboxEntries } from "../../outbox";
import { evictChannel } from "../sync/snapshots";
import { MAX_MESSAGE_LENGTH } from "./message-actions";
import { fetchPins, readPins } from "./pins";

it("shows the reply count and the reaction on a thread's parent", async () => {
    const { anna, channelId, marek } = await createChat();
    const parent = await sendMessage(anna, { body: "parent", channelId });

    await sendMessage(marek, { body: "reply", channelId, parentId: parent.id });
    await getChat(marek).messages.setReaction(parent, "👍", true);

    await expect
        .poll(() => readMessages(anna, { channelId }))
        .toMatchObject([{ reactions: [{ count: 1, emoji: "👍", isOwn: false }], replyCount: 1 }]);
});

it("shows an edit, a reaction and a pin while they are queued", async () => {
    const { anna, channelId } = await createChat();
    const message = await sendMessage(anna, { body: "original", channelId });
    anna.setOnline(false);

    await getChat(anna).messages.editMessage(message, "edited");
    await getChat(anna).messages.setReaction(message, "👍", true);
    await getChat(anna).messages.setPinned(message, true);

    expect(await readMessages(anna, { channelId })).toMatchObject([
        { body: "edited", isPinned: true, reactions: [{ emoji: "👍", isOwn: true }] },
    ]);
});

it("applies an edit of a message that was still queued", async () => {
    const { anna, channelId, marek } = await createChat();
    anna.setOnline(false);
    const id = await getChat(anna).messages.sendMessage({ body: "original", channelId });
    await getChat(anna).messages.editMessage({ channelId, id }, "edited");

    anna.setOnline(true);

    await expect.poll(() => readBodies(marek, channelId)).toEqual(["edited"]);
});

it("never sends a queued message that is deleted", async () => {
    const { anna, channelId } = await createChat();
    anna.setOnline(false);
    const id = await getChat(anna).messages.sendMessage({ body: "mistake", channelId });

    await getChat(anna).messages.deleteMessage({ channelId, id });
    anna.setOnline(true);

    await expect.poll(() => countOutboxEntries(anna.session.database)).toBe(0);
    expect((await anna.session.api.listMessages(channelId)).data.items).toEqual([]);
});

it("keeps the text of a refused edit", async () => {
    const { anna, channelId } = await createChat();
    const message = await sendMessage(anna, { body: "original", channelId });
    const body = "a".repeat(MAX_MESSAGE_LENGTH + 1);

    await getChat(anna).messages.editMessage(message, body);

    await expect
        .poll(() => readMessages(anna, { channelId }))
        .toMatchObject([{ body, failure: { action: "edit", code: "message_too_long" } }]);
});

it("drops a queued reaction to a message that was deleted meanwhile", async () => {
    const { anna, channelId, marek } = await createChat();
    const message = await sendMessage(anna, { body: "hello", channelId });
    marek.setOnline(false);
    await getChat(marek).messages.setReaction(message, "👍", true);
    await getChat(anna).messages.deleteMessage(message);
    await waitForOutbox(anna);

    marek.setOnline(true);

    await expect.poll(() => countOutboxEntries(marek.session.database)).toBe(0);
});

it("drops a queued reaction in a channel that was evicted before the catch-up", async () => {
    const { anna, channelId, marek, members } = await createChat();
    const message = await sendMessage(marek, { body: "hello", channelId });
    marek.setOnline(false);
    await getChat(marek).messages.setReaction(message, "👍", true);
    await getChat(anna).channels.removeMember(channelId, members.marek.id);
    await evictChannel(marek.session, channelId);

    marek.setOnline(true);

    await expect.poll(() => countOutboxEntries(marek.session.database)).toBe(0);
});

it("drops a queued reaction in a channel from which the member was removed", async () => {
    const { anna, channelId, marek, members } = await createChat();
    const message = await sendMessage(marek, { body: "hello", channelId });
    marek.setOnline(false);
    await getChat(marek).messages.setReaction(message, "👍", true);
    await getChat(anna).channels.removeMember(channelId, members.marek.id);

    marek.setOnline(true);

    await expect.poll(() => countOutboxEntries(marek.session.database)).toBe(0);
    await expect.poll(() => readOverview(marek, channelId)).toBeUndefined();
});

it("lists a pin that is older than the stored history", async () => {
    const { anna, channelId, members } = await createChat();
    const getMessage = await sendNumberedMessages(anna, { channelId }, 3);
    await getChat(anna).messages.setPinned(getMessage(1), true);
    await waitForOutbox(anna);
    const { session } = await signInDevice(members.marek);

    await fetchPins(session, channelId);

    expect(await readPins(session, channelId)).toMatchObject([{ body: "1" }]);
});
