import type { TestClient } from "@kontor/testing/test-client";

import { expect, it } from "vitest";

import {
    createChat,
    listNumbers,
    openConversation,
    sendMessage,
    sendNumberedMessages,
} from "../../../test/chat";
import {
    createEncryptedChat,
    fetchBodies,
    fetchEpoch,
    signInMlsDevice,
    syncDevice,
} from "../../../test/e2e";
import { listNotices } from "../e2e/notices";
import { updateChannel } from "../storage/channels";

/** Makes the device's last event differ from the server's, as a restore does. */
function invalidateCursor({ session }: TestClient, channelId: string): Promise<void> {
    return updateChannel(session.database, channelId, { lastEventKey: "another event" });
}

function listAllNotices({ session }: TestClient, channelId: string) {
    return listNotices(session.database, channelId, { after: 0, before: 100 });
}

/** Ends the log with the external commit of marek's second device, which all have applied. */
async function createChatWithTrailingCommit() {
    const chat = await createEncryptedChat();
    await sendMessage(chat.anna, { body: "before", channelId: chat.channelId });
    await signInMlsDevice(chat.members.marek);
    await syncDevice(chat.anna);
    await syncDevice(chat.marek);
    return chat;
}

it("keeps the notice of a new device when the server claims a different log", async () => {
    const { anna, channelId, members } = await createChatWithTrailingCommit();
    await anna.session.database
        .updateTable("mlsAppliedCommits")
        .set({ eventKey: "another event" })
        .execute();
    await invalidateCursor(anna, channelId);

    await syncDevice(anna);

    expect(await listAllNotices(anna, channelId)).toContainEqual(
        expect.objectContaining({ kind: "devices_added", userIds: [members.marek.id] }),
    );
});

it("does not rejoin the group after a commit that the server still has", async () => {
    const { anna, channelId } = await createChatWithTrailingCommit();
    const expectedEpoch = await fetchEpoch(anna, channelId);
    await invalidateCursor(anna, channelId);

    await syncDevice(anna);

    expect(await fetchEpoch(anna, channelId)).toBe(expectedEpoch);
});

it("does not rejoin the group after its own Welcome", async () => {
    const { channelId, marek } = await createEncryptedChat();
    const expectedEpoch = await fetchEpoch(marek, channelId);
    await invalidateCursor(marek, channelId);

    await syncDevice(marek);

    expect(await fetchEpoch(marek, channelId)).toBe(expectedEpoch);
});

it("adds no notice for a commit that the server still has", async () => {
    const { anna, channelId } = await createChatWithTrailingCommit();
    const expectedNotices = await listAllNotices(anna, channelId);
    await invalidateCursor(anna, channelId);

    await syncDevice(anna);

    expect(await listAllNotices(anna, channelId)).toEqual(expectedNotices);
});

it("decrypts a message that was sent before the device rewound", async () => {
    const { anna, channelId, marek } = await createChatWithTrailingCommit();
    anna.setOnline(false);
    await invalidateCursor(anna, channelId);
    await sendMessage(marek, { body: "after", channelId });

    anna.setOnline(true);

    expect(await fetchBodies(anna, channelId)).toEqual(["before", "after"]);
});

it("pages without a gap in a conversation that was open during the rewind", async () => {
    const { anna, channelId } = await createChat();
    await sendNumberedMessages(anna, { channelId }, 120);
    await syncDevice(anna);
    const conversation = await openConversation(anna, { channelId });
    await conversation.loadOlder();
    await invalidateCursor(anna, channelId);

    await syncDevice(anna);

    await expect.poll(() => conversation.store.getState().isOpening).toBe(false);
    await conversation.loadOlder();
    expect((await conversation.readContent()).bodies).toEqual(listNumbers(21, 120));
});
