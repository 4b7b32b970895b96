import type { TestClient } from "@kontor/testing/test-client";

import type { ChannelEvent, Message } from "../../api";

import { randomUUID } from "node:crypto";

import { createTestClient } from "@kontor/testing/test-client";
import { assert, expect, it, onTestFinished, vi } from "vitest";

import {
    getChat,
    openConversation,
    readMessages,
    sendMessage,
    waitForOutbox,
} from "../../../test/chat";
import {
    createEncryptedChannel,
    createEncryptedChat,
    fetchBodies,
    fetchCiphertext,
    signInMlsDevice,
    syncDevice,
} from "../../../test/e2e";
import {
    acceptDevice,
    getEncryptionStatus,
    listChannelDevices,
    setDeviceVerified,
} from "./channel-devices";

/** Takes the device offline, and changes the messages that it fetches afterwards. */
function alterFetchedMessages(device: TestClient, changes: Partial<Message>): void {
    const { api } = device.session;
    const { listChannelEvents } = api;
    device.setOnline(false);
    vi.spyOn(api, "listChannelEvents").mockImplementation(async (...parameters) => {
        const response = await listChannelEvents(...parameters);
        response.data.items = response.data.items.map((event): ChannelEvent =>
            "message" in event ? { ...event, message: { ...event.message, ...changes } } : event,
        );
        return response;
    });
}

it("refuses a message replayed under another id, and reads on", async () => {
    const { anna, channelId, marek } = await createEncryptedChat();
    const { id } = await sendMessage(anna, { body: "original", channelId });

    const replay = { id: randomUUID(), channelId, ciphertext: await fetchCiphertext(marek, id) };
    await marek.session.realtime.request("message:send", replay);
    await sendMessage(anna, { body: "next", channelId });

    expect(await fetchBodies(anna, channelId)).toEqual(["original", null, "next"]);
    expect(await fetchBodies(marek, channelId)).toEqual(["original", null, "next"]);
});

it.each<[string, Partial<Message>]>([
    ["another id", { id: randomUUID() }],
    ["plaintext in place of its ciphertext", { body: "forged", ciphertext: undefined }],
])("shows no text for a message that the server gives %s", async (_name, changes) => {
    const { anna, channelId, marek } = await createEncryptedChat();
    alterFetchedMessages(marek, changes);

    await sendMessage(anna, { body: "hello", channelId });
    marek.setOnline(true);

    await expect
        .poll(() => readMessages(marek, { channelId }))
        .toMatchObject([{ body: null, unreadableReason: "undecryptable" }]);
});

it("shows the signer of a message that the server gives another sender", async () => {
    const { anna, channelId, marek, members } = await createEncryptedChat();
    alterFetchedMessages(marek, { senderId: members.marek.id });

    await sendMessage(anna, { body: "hello", channelId });
    marek.setOnline(true);

    await expect
        .poll(() => readMessages(marek, { channelId }))
        .toMatchObject([{ body: "hello", senderId: members.anna.id }]);
});

it("refuses and reports a device whose key differs from the pinned one", async () => {
    const { anna, marek, members } = await createEncryptedChat();
    const { database } = anna.session;
    marek.setOnline(false);
    await database
        .updateTable("mlsDevices")
        .set({ signatureKey: "earlier key" })
        .where("userId", "=", members.marek.id)
        .execute();

    const channelId = await createEncryptedChannel(anna, [members.marek.id]);

    expect(await getEncryptionStatus(database, channelId)).toMatchObject({
        absentUserIds: [members.marek.id],
        changedKeyUserIds: [members.marek.id],
    });
});

it("gives a device the same fingerprint on every device", async () => {
    const { anna, channelId, marek } = await createEncryptedChat();

    const annaDevices = await listChannelDevices(anna.session.database, channelId);

    expect(new Set(annaDevices.map((device) => device.fingerprint)).size).toBe(2);
    expect(await listChannelDevices(marek.session.database, channelId)).toEqual(
        expect.arrayContaining(annaDevices),
    );
});

it("holds sends until a verified member's new device is accepted", async () => {
    const { anna, channelId, members } = await createEncryptedChat();
    const visibleDevices = await listChannelDevices(anna.session.database, channelId);
    const firstPhone = visibleDevices.find(({ userId }) => userId === members.marek.id);
    assert(firstPhone);
    await setDeviceVerified(anna.session, firstPhone, { isVerified: true, visibleDevices });
    const secondPhone = await signInMlsDevice(members.marek);

    await sendMessage(anna, { body: "held", channelId });
    expect(await fetchBodies(secondPhone, channelId)).toEqual([]);

    await acceptDevice(anna.session, secondPhone.session.deviceId);
    await waitForOutbox(anna);
    expect(await fetchBodies(secondPhone, channelId)).toEqual(["held"]);
});

it("announces a device that enters by resetting the group", async () => {
    const { anna, channelId, members } = await createEncryptedChat();
    const secondPhone = await createTestClient();
    onTestFinished(secondPhone.close);
    await secondPhone.client.signIn(members.marek);

    await getChat(secondPhone).e2e.updateGroup(channelId, { isReset: true });

    await syncDevice(anna);
    expect(await (await openConversation(anna, { channelId })).readContent()).toMatchObject({
        trailingNotices: [
            { kind: "devices_added", sequenceNumber: 3, userIds: [members.marek.id] },
            { kind: "group_reset", sequenceNumber: 3 },
        ],
    });
});
