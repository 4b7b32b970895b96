import { expect, it, onTestFinished, vi } from "vitest";

import {
    createChat,
    getChat,
    listNumbers,
    readBodies,
    readOverview,
    sendMessage,
    sendNumberedMessages,
    signInBufferedDevice,
    waitForOutbox,
} from "../../../test/chat";
import { signInDevice } from "../../../test/clients";
import { listChannelEventsQueryLimitMax } from "../../schemas";

it("catches up on more than a page of messages, edits and deletes", async () => {
    const { anna, channelId, marek } = await createChat();
    const seenMessage = await sendMessage(anna, { body: "seen", channelId });
    await expect.poll(() => readBodies(marek, channelId)).toEqual(["seen"]);
    marek.setOnline(false);
    const messageCount = 2 * listChannelEventsQueryLimitMax + 10;
    const getMessage = await sendNumberedMessages(anna, { channelId }, messageCount);
    await getChat(anna).messages.editMessage(seenMessage, "edited");
    await getChat(anna).messages.deleteMessage(getMessage(1));
    await waitForOutbox(anna);

    marek.setOnline(true);

    await expect
        .poll(() => readBodies(marek, channelId))
        .toEqual(["edited", null, ...listNumbers(2, messageCount)]);
});

it("fetches the missing events when a later one arrives", async () => {
    const { anna, channelId, members } = await createChat();
    const { bufferedEvents, device } = await signInBufferedDevice(members.marek);
    await sendNumberedMessages(anna, { channelId }, 3);
    await expect.poll(() => bufferedEvents).toHaveLength(3);

    bufferedEvents.at(-1)?.deliver();

    await expect.poll(() => readBodies(device, channelId)).toEqual(listNumbers(1, 3));
});

it("finds a lost final event on returning to the foreground", async () => {
    const { anna, channelId, members } = await createChat();
    const { device } = await signInBufferedDevice(members.marek);
    device.platform.lifecycle.setForeground(false);
    await sendMessage(anna, { body: "lost", channelId });

    device.platform.lifecycle.setForeground(true);

    await expect.poll(() => readBodies(device, channelId)).toEqual(["lost"]);
});

it("finds a lost final event after a minute", async () => {
    const { anna, channelId, members } = await createChat();
    vi.useFakeTimers({ toFake: ["setInterval"] });
    onTestFinished(() => void vi.useRealTimers());
    const { device } = await signInBufferedDevice(members.marek);
    await sendMessage(anna, { body: "lost", channelId });

    vi.advanceTimersByTime(60_000);

    await expect.poll(() => readBodies(device, channelId)).toEqual(["lost"]);
});

it("stores a channel when the member is added to it", async () => {
    const { anna, channelId, org } = await createChat();
    const sofia = await signInDevice(await org.createMember());
    await getChat(sofia).catchUp.run();

    await getChat(anna).channels.addMembers(channelId, [sofia.session.userId]);

    await expect
        .poll(() => readOverview(sofia, channelId))
        .toMatchObject({ memberCount: 3, name: "ward-4" });
});

it("erases a channel when the member is removed from it", async () => {
    const { anna, channelId, marek, members } = await createChat();
    await sendMessage(marek, { body: "hello", channelId });

    await getChat(anna).channels.removeMember(channelId, members.marek.id);

    await expect.poll(() => readOverview(marek, channelId)).toBeUndefined();
    expect(await readBodies(marek, channelId)).toEqual([]);
});

it("keeps a channel from which the member was removed and added again while offline", async () => {
    const { anna, channelId, marek, members } = await createChat();
    marek.setOnline(false);
    await getChat(anna).channels.removeMember(channelId, members.marek.id);
    await getChat(anna).channels.addMembers(channelId, [members.marek.id]);
    await getChat(anna).channels.renameChannel(channelId, "ward-5");

    marek.setOnline(true);

    await expect
        .poll(() => readOverview(marek, channelId))
        .toMatchObject({ isMember: true, memberCount: 2, name: "ward-5" });
});
