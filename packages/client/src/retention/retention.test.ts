import type { TestClient } from "@kontor/testing/test-client";

import type { RetentionPolicy } from "../api";

import { deliverMail } from "@kontor/testing/mail";
import { createTestOrg } from "@kontor/testing/test-org";
import { afterEach, assert, expect, it, vi } from "vitest";

import {
    createChannel,
    createChat,
    getChat,
    openConversation,
    readBodies,
    sendMessage,
    waitForOutbox,
} from "../../test/chat";
import { signInDevice } from "../../test/clients";
import { createEncryptedChat, fetchBodies } from "../../test/e2e";
import { searchDecryptedMessages } from "../chat/e2e/decrypted-messages";
import { mailKeys } from "../mail/query-keys";
import { POLICY_KEY } from "./policy";

const DAY_MS = 24 * 60 * 60 * 1000;
const POLICY: RetentionPolicy = { mailDays: 7, messageDays: 7, trashDays: 7 };

afterEach(() => {
    vi.useRealTimers();
});

async function signInAdmin() {
    const member = await (await createTestOrg()).createMember({ role: "admin" });
    return { device: await signInDevice(member), member };
}

/** Applies `POLICY` on the offline device, as if the server had sent it `dayCount` days from now. */
async function applyPolicyAfterDays(device: TestClient, dayCount: number): Promise<void> {
    const { api, queryClient, services } = device.session;
    await api.setRetentionPolicy(POLICY);
    await expect.poll(() => queryClient.getQueryData(POLICY_KEY)).toMatchObject(POLICY);
    device.setOnline(false);
    await queryClient.cancelQueries({ queryKey: POLICY_KEY });
    const serverTime = new Date(Date.now() + dayCount * DAY_MS).toISOString();
    queryClient.setQueryData(POLICY_KEY, { ...POLICY, serverTime });
    await services.retention.deleteExpiredContent();
}

it.each([
    { dayCount: 6, expectedBodies: ["Bed twelve"], expectedHitCount: 1 },
    { dayCount: 8, expectedBodies: [null], expectedHitCount: 0 },
])(
    "has the E2E history $expectedBodies after $dayCount days",
    async ({ dayCount, expectedBodies, expectedHitCount }) => {
        const { anna, channelId, marek } = await createEncryptedChat();
        await sendMessage(marek, { body: "Bed twelve", channelId });
        await fetchBodies(anna, channelId);

        await applyPolicyAfterDays(anna, dayCount);

        expect(await readBodies(anna, channelId)).toEqual(expectedBodies);
        expect(
            await searchDecryptedMessages(anna.session.database, { query: "twelve" }),
        ).toHaveLength(expectedHitCount);
    },
);

it("keeps messages when only the device's clock is ahead", async () => {
    const { device } = await signInAdmin();
    const channelId = await createChannel(device, []);
    await sendMessage(device, { body: "Bed twelve", channelId });
    await applyPolicyAfterDays(device, 0);

    vi.setSystemTime(Date.now() + 8 * DAY_MS);
    await device.session.services.retention.deleteExpiredContent();

    expect(await readBodies(device, channelId)).toEqual(["Bed twelve"]);
});

it("shows no row for an expired message", async () => {
    const { device } = await signInAdmin();
    const channelId = await createChannel(device, []);
    await sendMessage(device, { body: "Bed twelve", channelId });

    await applyPolicyAfterDays(device, 8);

    const conversation = await openConversation(device, { channelId });
    expect(await conversation.readContent()).toMatchObject({ hasOlder: false, items: [] });
});

it("deletes the local copy of an expired attachment", async () => {
    const { device } = await signInAdmin();
    const { fileSystem } = device.platform;
    const channelId = await createChannel(device, []);
    const file = await device.session.services.files.importFile(
        fileSystem.createDeviceFile("notes.txt", "Bed twelve", "text/plain"),
    );
    await getChat(device).messages.sendMessage({
        body: "",
        channelId,
        attachments: [{ ...file, thumbnail: null }],
    });
    await waitForOutbox(device);
    await applyPolicyAfterDays(device, 8);

    await device.restart();

    expect([
        ...(await fileSystem.listFiles("outbox")),
        ...(await fileSystem.listFiles("cache")),
    ]).toEqual([]);
});

it("deletes the local copy of an attachment after the member has left its channel", async () => {
    const { anna, channelId, marek } = await createChat();
    const file = await anna.session.services.files.importFile(
        anna.platform.fileSystem.createDeviceFile("notes.txt", "Bed twelve", "text/plain"),
    );
    const attachments = [{ ...file, thumbnail: null }];
    await getChat(anna).messages.sendMessage({ attachments, body: "", channelId });
    await expect.poll(() => readBodies(marek, channelId)).toEqual([""]);
    await marek.session.services.files.downloadFile(file);

    await getChat(marek).channels.removeMember(channelId, marek.session.userId);
    await marek.session.services.retention.deleteExpiredContent();

    expect(await marek.platform.fileSystem.listFiles("cache")).toEqual([]);
});

it("deletes expired mail from the offline cache", async () => {
    const { device, member } = await signInAdmin();
    const { api, database, queryClient } = device.session;
    await deliverMail(member, { subject: "Bed twelve" });
    const { data: page } = await api.listMail({ folder: "inbox" });
    const mailId = page.items[0]?.id;
    assert(mailId, "The inbox is empty");
    queryClient.setQueryData(mailKeys.folder("inbox"), { pageParams: [null], pages: [page] });
    queryClient.setQueryData(mailKeys.message(mailId), (await api.getMail(mailId)).data);

    await applyPolicyAfterDays(device, 8);

    const cachedRows = database
        .selectFrom("cachedQueries")
        .select("queryKey")
        .where("data", "like", "%Bed twelve%");
    await expect.poll(() => cachedRows.execute()).toEqual([]);
});
