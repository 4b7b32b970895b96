import type { TestClient } from "@kontor/testing/test-client";

import type { SubmitMlsCommitBody } from "../../api";

import { expect, it, vi } from "vitest";

import {
    getChat,
    openConversation,
    readMessages,
    sendMessage,
    waitForOutbox,
} from "../../../test/chat";
import { createEncryptedChat, fetchBodies, syncDevice } from "../../../test/e2e";
import { getEncryptionStatus } from "./channel-devices";

function corruptSignature(encodedMessage: string): string {
    const bytes = Buffer.from(encodedMessage, "base64");
    return bytes.fill(0, bytes.length - 8).toString("base64");
}

/** Commits a key update that only `device` can follow. */
async function submitFaultyCommit(
    device: TestClient,
    getChanges: (body: SubmitMlsCommitBody) => Partial<SubmitMlsCommitBody> = () => ({}),
): Promise<void> {
    const { api, database } = device.session;
    const { submitMlsCommit } = api;
    vi.spyOn(api, "submitMlsCommit").mockImplementationOnce(async (channelId, body) => {
        const request = { ...body, commit: corruptSignature(body.commit), ...getChanges(body) };
        // The sender adopts the commit whose bytes it has stored.
        await database
            .updateTable("mlsGroups")
            .set({ pendingRequest: JSON.stringify(request) })
            .execute();
        return submitMlsCommit(channelId, request);
    });
    await database.updateTable("mlsGroups").set({ keyUpdatedAt: 0 }).execute();
    await syncDevice(device);
}

/** Anna has read Marek's `message`, and is offline while he makes a commit that she will refuse. */
async function createChatAfterFaultyCommit() {
    const { anna, channelId, marek } = await createEncryptedChat();
    const message = await sendMessage(marek, { body: "5 mg", channelId });
    await syncDevice(anna);
    anna.setOnline(false);
    await submitFaultyCommit(marek);
    return {
        anna,
        channelId,
        marek,
        async editMessage(body: string) {
            await getChat(marek).messages.editMessage(message, body);
            await waitForOutbox(marek);
        },
        async rejoinGroup() {
            anna.setOnline(true);
            await syncDevice(anna);
        },
    };
}

it("marks the messages sent before the rejoin, and reads the later ones", async () => {
    const { anna, channelId, marek, rejoinGroup } = await createChatAfterFaultyCommit();
    await sendMessage(marek, { body: "during", channelId });

    await rejoinGroup();
    await sendMessage(marek, { body: "after", channelId });
    await syncDevice(anna);

    expect(await readMessages(anna, { channelId })).toMatchObject([
        { body: "5 mg" },
        { body: null, unreadableReason: "missed" },
        { body: "after" },
    ]);
});

it("hides a text that was edited before the rejoin", async () => {
    const { anna, channelId, editMessage, rejoinGroup } = await createChatAfterFaultyCommit();
    await editMessage("50 mg");

    await rejoinGroup();

    expect(await readMessages(anna, { channelId })).toMatchObject([
        { body: null, unreadableReason: "missed" },
    ]);
});

it("shows a hidden text again after its next edit", async () => {
    const { anna, channelId, editMessage, rejoinGroup } = await createChatAfterFaultyCommit();
    await editMessage("50 mg");
    await rejoinGroup();

    await editMessage("50 mg daily");
    await syncDevice(anna);

    const [message] = await readMessages(anna, { channelId });
    expect([message?.body, message?.unreadableReason]).toEqual(["50 mg daily", undefined]);
});

it("tells the other members that a device has rejoined", async () => {
    const { anna, channelId, marek, rejoinGroup } = await createChatAfterFaultyCommit();

    await rejoinGroup();
    await syncDevice(marek);

    expect(await (await openConversation(marek, { channelId })).readContent()).toMatchObject({
        trailingNotices: [{ kind: "device_rejoined", userIds: [anna.session.userId] }],
    });
});

/** The GroupInfo is faulty too, so Anna cannot join again. */
async function createBrokenChat() {
    const { anna, channelId, marek } = await createEncryptedChat();
    await sendMessage(anna, { body: "before", channelId });
    await syncDevice(marek);
    await submitFaultyCommit(marek, ({ groupInfo }) => ({
        groupInfo: corruptSignature(groupInfo),
    }));
    await syncDevice(anna);
    return { anna, channelId, marek };
}

it("reports a group that it cannot join again as broken", async () => {
    const { anna, channelId } = await createBrokenChat();

    expect(await getEncryptionStatus(anna.session.database, channelId)).toMatchObject({
        isBroken: true,
    });
});

it("resets a broken group, and keeps the history", async () => {
    const { anna, channelId, marek } = await createBrokenChat();

    await getChat(anna).e2e.updateGroup(channelId, { isReset: true });
    await sendMessage(marek, { body: "after", channelId });

    expect(await fetchBodies(anna, channelId)).toEqual(["before", "after"]);
    expect(await fetchBodies(marek, channelId)).toEqual(["before", "after"]);
});
