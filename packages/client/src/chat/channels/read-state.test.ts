import { expect, it } from "vitest";

import {
    createChat,
    getChat,
    readOverview,
    sendMessage,
    sendNumberedMessages,
} from "../../../test/chat";
import { signInDevice } from "../../../test/clients";
import { countUnreadMessages } from "./channel-overviews";

async function createChatWithTwoUnreadMessages() {
    const chat = await createChat();
    const { anna, channelId, marek } = chat;
    const getMessage = await sendNumberedMessages(anna, { channelId }, 2);
    await expect.poll(() => readOverview(marek, channelId)).toMatchObject({ unreadCount: 2 });
    return { ...chat, newestMessage: getMessage(2) };
}

it("lowers the count and blanks the preview when the newest unread message is deleted", async () => {
    const { anna, channelId, marek, newestMessage } = await createChatWithTwoUnreadMessages();

    await getChat(anna).messages.deleteMessage(newestMessage);

    await expect
        .poll(() => readOverview(marek, channelId))
        .toMatchObject({ lastMessage: { body: null }, unreadCount: 1 });
});

it("clears the count on the member's other device", async () => {
    const { channelId, marek, members } = await createChatWithTwoUnreadMessages();
    const tablet = await signInDevice(members.marek);
    await expect.poll(() => readOverview(tablet, channelId)).toMatchObject({ unreadCount: 2 });

    await getChat(tablet).channels.markRead(channelId);

    await expect.poll(() => readOverview(marek, channelId)).toMatchObject({ unreadCount: 0 });
});

it("clears the count while offline", async () => {
    const { channelId, marek } = await createChatWithTwoUnreadMessages();
    marek.setOnline(false);

    await getChat(marek).channels.markRead(channelId);

    expect(await readOverview(marek, channelId)).toMatchObject({ unreadCount: 0 });
});

it("sends an offline read state after a restart", async () => {
    const { channelId, marek } = await createChatWithTwoUnreadMessages();
    marek.setOnline(false);
    await getChat(marek).channels.markRead(channelId);

    await marek.restart();
    marek.setOnline(true);

    await expect
        .poll(async () => (await marek.session.api.getChannel(channelId)).data.unreadMessages)
        .toEqual([]);
});

it("counts only the mentions of a muted channel in the total", async () => {
    const { anna, channelId, marek, members } = await createChatWithTwoUnreadMessages();
    await sendMessage(anna, { body: `<@${members.marek.id}> hello`, channelId });

    await getChat(marek).channels.muteChannel(channelId, true);

    await expect.poll(() => countUnreadMessages(marek.session.database)).toBe(1);
});
