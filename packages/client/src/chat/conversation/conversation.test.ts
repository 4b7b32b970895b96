import type { TestClient } from "@kontor/testing/test-client";

import { describe, expect, it } from "vitest";

import {
    createChat,
    getChat,
    listNumbers,
    openConversation,
    readBodies,
    readOverview,
    sendMessage,
    sendNumberedMessages,
} from "../../../test/chat";
import { signInDevice } from "../../../test/clients";

/** `device` is new, so it has stored only the newest of the `messageCount` messages. */
async function createHistory(messageCount: number) {
    const { anna, channelId, members } = await createChat();
    const getMessage = await sendNumberedMessages(anna, { channelId }, messageCount);
    const device = await signInDevice(members.anna);
    await expect.poll(() => readOverview(device, channelId)).toBeDefined();
    return { channelId, device, getMessage };
}

describe("paging", () => {
    it("opens with the newest page", async () => {
        const { channelId, device } = await createHistory(120);

        const conversation = await openConversation(device, { channelId });

        expect(await conversation.readContent()).toMatchObject({
            bodies: listNumbers(71, 120),
            hasNewer: false,
            hasOlder: true,
        });
    });

    it("pages backwards to the first message", async () => {
        const { channelId, device } = await createHistory(120);
        const conversation = await openConversation(device, { channelId });

        await conversation.loadOlder();
        await conversation.loadOlder();

        expect(await conversation.readContent()).toMatchObject({
            bodies: listNumbers(1, 120),
            hasOlder: false,
        });
    });

    it("opens what was seen before without a network, after a restart", async () => {
        const { channelId, device } = await createHistory(120);
        await (await openConversation(device, { channelId })).loadOlder();
        device.setOnline(false);
        await device.restart();

        const conversation = await openConversation(device, { channelId });
        await conversation.loadOlder();

        expect((await conversation.readContent()).bodies).toEqual(listNumbers(21, 120));
    });

    it("loads a page that failed offline on retry", async () => {
        const { channelId, device } = await createHistory(60);
        const conversation = await openConversation(device, { channelId });
        device.setOnline(false);
        await conversation.loadOlder();
        expect(conversation.store.getState().errorCode).toBe("network_error");
        device.setOnline(true);
        await device.waitUntilConnected();

        await conversation.retry();

        expect((await conversation.readContent()).bodies).toEqual(listNumbers(1, 60));
    });
});

describe("opening at a message", () => {
    it("shows the messages around it", async () => {
        const { channelId, device, getMessage } = await createHistory(120);

        const conversation = await openConversation(device, { channelId }, getMessage(40).id);

        expect(await conversation.readContent()).toMatchObject({
            bodies: listNumbers(15, 65),
            hasNewer: true,
            hasOlder: true,
        });
    });

    it("follows new messages after paging forwards to the newest", async () => {
        const { channelId, device, getMessage } = await createHistory(100);
        const conversation = await openConversation(device, { channelId }, getMessage(40).id);

        await conversation.loadNewer();
        await sendMessage(device, { body: "101", channelId });

        expect(await conversation.readContent()).toMatchObject({
            bodies: listNumbers(15, 101),
            hasNewer: false,
        });
    });

    it("does not join stored messages across missing ones", async () => {
        const { channelId, device, getMessage } = await createHistory(40);
        await openConversation(device, { channelId }, getMessage(1).id);
        device.setOnline(false);

        const conversation = await openConversation(device, { channelId });

        expect(await conversation.readContent()).toMatchObject({ bodies: ["40"], hasOlder: true });
    });

    it("opens a search hit in its thread, with the parent", async () => {
        const { anna, channelId, members } = await createChat();
        const parentId = (await sendNumberedMessages(anna, { channelId }, 2))(1).id;
        const getReply = await sendNumberedMessages(anna, { channelId, parentId }, 5);
        const device = await signInDevice(members.marek);

        const thread = await openConversation(device, { channelId, parentId }, getReply(3).id);

        expect(await thread.readContent()).toMatchObject({
            bodies: listNumbers(1, 5),
            parent: { id: parentId, replyCount: 5 },
        });
    });
});

describe("items", () => {
    it("keep their identity when a message arrives", async () => {
        const { channelId, device } = await createHistory(10);
        const conversation = await openConversation(device, { channelId });
        const previousItems = new Set((await conversation.readContent()).items);

        await sendMessage(device, { body: "new", channelId });

        const { items } = await conversation.readContent();
        expect(items.filter((item) => !previousItems.has(item))).toMatchObject([
            { message: { body: "new" } },
        ]);
    });

    it("keep their identity when an older page loads", async () => {
        const { channelId, device } = await createHistory(60);
        const conversation = await openConversation(device, { channelId });
        const { items } = await conversation.readContent();

        await conversation.loadOlder();

        expect((await conversation.readContent()).items.at(-1)).toBe(items.at(-1));
    });

    it("start a group when the sender changes", async () => {
        const { anna, channelId, marek } = await createChat();
        for (const device of [anna, anna, marek]) {
            await sendMessage(device, { body: "hello", channelId });
        }

        const { items } = await (await openConversation(marek, { channelId })).readContent();

        expect(items.map((item) => item.startsGroup)).toEqual([true, false, true]);
    });

    it("keep the unread divider after they are marked as read", async () => {
        const { anna, channelId, marek } = await createChat();
        await sendMessage(marek, { body: "own", channelId });
        await sendNumberedMessages(anna, { channelId }, 2);
        await expect.poll(() => readBodies(marek, channelId)).toHaveLength(3);
        const conversation = await openConversation(marek, { channelId });

        await getChat(marek).channels.markRead(channelId);

        const { items } = await conversation.readContent();
        expect(items.map((item) => item.startsUnread)).toEqual([false, true, false]);
    });
});

describe("more unread messages than are counted", () => {
    async function createBacklog() {
        const { anna, channelId, marek, members } = await createChat();
        await sendNumberedMessages(anna, { channelId }, 130);
        await expect.poll(() => readBodies(marek, channelId)).toHaveLength(130);
        return { channelId, marek, members };
    }

    async function readDividerBody(device: TestClient, channelId: string) {
        const { items } = await (await openConversation(device, { channelId })).readContent();
        return items.find((item) => item.startsUnread)?.message.body;
    }

    it("open at the first one without a network", async () => {
        const { channelId, marek } = await createBacklog();
        marek.setOnline(false);

        expect(await readDividerBody(marek, channelId)).toBe("1");
    });

    it("open at the first one on a new device", async () => {
        const { channelId, members } = await createBacklog();
        const device = await signInDevice(members.marek);
        await expect.poll(() => readOverview(device, channelId)).toBeDefined();

        expect(await readDividerBody(device, channelId)).toBe("1");
    });

    it("do not hold back a jump to the newest message", async () => {
        const { channelId, marek } = await createBacklog();
        const conversation = await openConversation(marek, { channelId });

        await conversation.open();

        expect((await conversation.readContent()).bodies.at(-1)).toBe("130");
    });
});
