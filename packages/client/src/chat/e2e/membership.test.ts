import { expect, it } from "vitest";

import {
    getChat,
    openConversation,
    readMessages,
    sendMessage,
    waitForOutbox,
} from "../../../test/chat";
import {
    addMember,
    copyGroupSecrets,
    createEncryptedChannel,
    createEncryptedChat,
    fetchBodies,
    fetchCiphertext,
    fetchEpoch,
    removeMember,
    signInMlsDevice,
    syncDevice,
} from "../../../test/e2e";
import { getEncryptionStatus } from "./channel-devices";

type Chat = Awaited<ReturnType<typeof createEncryptedChat>>;

async function createChatWithLateMember() {
    const chat = await createEncryptedChat();
    const sofia = await signInMlsDevice(await chat.org.createMember());
    const earlierMessage = await sendMessage(chat.anna, {
        body: "earlier",
        channelId: chat.channelId,
    });
    await addMember(chat.anna, chat.channelId, sofia.session.userId);
    return { ...chat, earlierMessage, sofia };
}

it("shows a new member one notice in place of the earlier history", async () => {
    const { channelId, marek, sofia } = await createChatWithLateMember();
    await sendMessage(marek, { body: "later", channelId });
    await syncDevice(sofia);

    const conversation = await openConversation(sofia, { channelId });

    expect(await conversation.readContent()).toMatchObject({
        bodies: ["later"],
        items: [{ notices: [{ kind: "history_hidden" }] }],
        hasOlder: false,
    });
});

it("withholds the edit of an earlier message from a new member", async () => {
    const { anna, channelId, earlierMessage, marek, sofia } = await createChatWithLateMember();

    await getChat(anna).messages.editMessage(earlierMessage, "edited");
    await waitForOutbox(anna);

    const { data: page } = await sofia.session.api.listChannelEvents(channelId);
    expect(page.items.at(-1)).toMatchObject({ type: "message.edited" });
    expect(page.items.at(-1)).not.toHaveProperty("editCiphertext");
    expect(await fetchBodies(marek, channelId)).toEqual(["edited"]);
});

it("lets a new member reach a reply to an earlier message", async () => {
    const { channelId, earlierMessage, marek, sofia } = await createChatWithLateMember();
    const thread = { channelId, parentId: earlierMessage.id };

    await sendMessage(marek, { ...thread, body: "reply" });
    await syncDevice(sofia);

    expect(await readMessages(sofia, { channelId })).toMatchObject([
        { body: null, unreadableReason: "not_joined", replyCount: 1 },
    ]);
    expect(await readMessages(sofia, thread)).toMatchObject([{ body: "reply" }]);
});

it("joins a second phone while nobody else is online", async () => {
    const { anna, channelId, marek, members } = await createEncryptedChat();
    anna.setOnline(false);
    marek.setOnline(false);

    await sendMessage(await signInMlsDevice(members.marek), { body: "new phone", channelId });

    anna.setOnline(true);
    await syncDevice(anna);
    expect(await (await openConversation(anna, { channelId })).readContent()).toMatchObject({
        bodies: ["new phone"],
        items: [{ notices: [{ kind: "devices_added", userIds: [members.marek.id] }] }],
    });
});

it("names a member who has no device until the first one joins", async () => {
    const { anna, channelId, org } = await createEncryptedChat();
    const sofia = await org.createMember();
    const readStatus = () => getEncryptionStatus(anna.session.database, channelId);

    await addMember(anna, channelId, sofia.id);
    expect(await readStatus()).toMatchObject({ absentUserIds: [sofia.id] });

    await signInMlsDevice(sofia);
    await expect.poll(readStatus).toMatchObject({ absentUserIds: [] });
});

it.each<[string, (chat: Chat) => Promise<unknown>]>([
    ["removal", ({ anna, channelId, members }) => removeMember(anna, channelId, members.marek.id)],
    [
        "leaving",
        ({ channelId, marek, members }) =>
            getChat(marek).channels.removeMember(channelId, members.marek.id),
    ],
    ["deactivation", ({ anna, members }) => anna.session.api.deactivateMember(members.marek.id)],
    ["revocation", ({ anna, marek }) => anna.session.api.revokeDevice(marek.session.deviceId)],
    ["sign-out", ({ marek }) => marek.client.signOut()],
])("ends a device's access after %s", async (_name, endAccess) => {
    const chat = await createEncryptedChat();
    const { anna, channelId, marek } = chat;
    const canDecrypt = await copyGroupSecrets(marek);
    const earlierMessage = await sendMessage(anna, { body: "earlier", channelId });

    await endAccess(chat);
    const laterMessage = await sendMessage(anna, { body: "later", channelId });

    expect(await canDecrypt(await fetchCiphertext(anna, earlierMessage.id))).toBe(true);
    expect(await canDecrypt(await fetchCiphertext(anna, laterMessage.id))).toBe(false);
});

it("replaces its own leaf after a removal and an addition that nobody committed", async () => {
    const { anna, channelId, marek, members } = await createEncryptedChat();
    marek.setOnline(false);
    await anna.session.api.removeChannelMember(channelId, members.marek.id);
    await anna.session.api.addChannelMembers(channelId, { userIds: [members.marek.id] });
    marek.setOnline(true);

    await sendMessage(marek, { body: "back", channelId });

    expect(await fetchBodies(anna, channelId)).toEqual(["back"]);
});

it("sends again after it lost the state of a group that has no other device", async () => {
    const { anna } = await createEncryptedChat();
    const channelId = await createEncryptedChannel(anna, []);
    await anna.session.database.updateTable("mlsGroups").set({ state: null }).execute();

    await sendMessage(anna, { body: "note", channelId });

    expect(await readMessages(anna, { channelId })).toMatchObject([{ sendState: "sent" }]);
});

it("revokes a device that signed out offline once its network returns", async () => {
    const { anna, channelId, marek } = await createEncryptedChat();
    marek.setOnline(false);
    await marek.client.signOut();
    await marek.restart();

    marek.setOnline(true);

    await expect
        .poll(async () => (await anna.session.api.getMlsGroup(channelId)).data.devices)
        .toHaveLength(1);
});

it("follows 50 membership changes that happened while it was offline", async () => {
    const { anna, channelId, marek, org } = await createEncryptedChat();
    const sofia = await signInMlsDevice(await org.createMember());
    sofia.setOnline(false);
    marek.setOnline(false);

    const expectedBodies = Array.from({ length: 50 }, (_value, index) => String(index));
    for (const [index, body] of expectedBodies.entries()) {
        await (index % 2 === 0 ? addMember : removeMember)(anna, channelId, sofia.session.userId);
        await sendMessage(anna, { body, channelId });
    }
    marek.setOnline(true);

    expect(await fetchBodies(marek, channelId)).toEqual(expectedBodies);
}, 180_000);

it("replaces a leaf key that is 30 days old", async () => {
    const { anna, channelId } = await createEncryptedChat();
    const keyUpdatedAt = Date.now() - 31 * 24 * 3_600_000;
    await anna.session.database.updateTable("mlsGroups").set({ keyUpdatedAt }).execute();

    await syncDevice(anna);

    expect(await fetchEpoch(anna, channelId)).toBe(2);
});
