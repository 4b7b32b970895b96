import type { TestClient } from "@kontor/testing/test-client";

import { waitUntil } from "@kontor/testing/wait-until";
import { expect, it, vi } from "vitest";

import { getChat, readBodies, sendMessage, waitForOutbox } from "../../../test/chat";
import {
    addMember,
    createEncryptedChannel,
    createEncryptedChat,
    fetchBodies,
    fetchEpoch,
    signInMlsDevice,
    syncDevice,
} from "../../../test/e2e";
import { ApiError } from "../../api";
import { countOutboxEntries } from "../../outbox";

/** Runs `task` when the device has made its next commit and has not sent it yet. */
function runBeforeNextCommit({ session: { api } }: TestClient, task: () => Promise<void> | void) {
    const { submitMlsCommit } = api;
    return vi.spyOn(api, "submitMlsCommit").mockImplementationOnce(async (...parameters) => {
        await task();
        return submitMlsCommit(...parameters);
    });
}

/** Adds `sofia` to the channel, but not yet to its group. */
async function createChatWithPendingMember() {
    const chat = await createEncryptedChat();
    const sofia = await signInMlsDevice(await chat.org.createMember());
    await chat.anna.session.api.addChannelMembers(chat.channelId, {
        userIds: [sofia.session.userId],
    });
    const updateGroup = (device: TestClient) => getChat(device).e2e.updateGroup(chat.channelId);
    return { ...chat, sofia, updateGroup };
}

async function expectFullExchange(devices: TestClient[], channelId: string) {
    const expectedBodies = devices.map((device) => device.session.deviceId);
    for (const device of devices) {
        await sendMessage(device, { body: device.session.deviceId, channelId });
    }
    for (const device of devices) {
        expect(await fetchBodies(device, channelId)).toEqual(expectedBodies);
    }
}

it("accepts one of two commits for the same epoch", async () => {
    const { anna, channelId, marek, sofia, updateGroup } = await createChatWithPendingMember();
    const submitCommit = runBeforeNextCommit(anna, () => updateGroup(marek));

    await updateGroup(anna);

    expect(submitCommit.mock.settledResults).toMatchObject([{ value: { code: "stale_epoch" } }]);
    await expectFullExchange([anna, marek, sofia], channelId);
    expect(await fetchEpoch(anna, channelId)).toBe(2);
});

it.each(["Welcome", "external join"])(
    "adds a device once when the %s wins the race",
    async (winnerName) => {
        const { anna, channelId, marek, sofia, updateGroup } = await createChatWithPendingMember();
        const [winner, loser] = winnerName === "Welcome" ? [anna, sofia] : [sofia, anna];
        const submitCommit = runBeforeNextCommit(loser, () => updateGroup(winner));

        await updateGroup(loser);

        expect(submitCommit).toHaveBeenCalledOnce();
        await expectFullExchange([anna, marek, sofia], channelId);
        expect(await fetchEpoch(anna, channelId)).toBe(2);
    },
);

it("adopts its commit after a lost acknowledgement and a restart", async () => {
    const { anna, channelId, marek, sofia, updateGroup } = await createChatWithPendingMember();
    runBeforeNextCommit(anna, () => anna.dropResponses());
    const update = updateGroup(anna).catch((error: unknown) => error);
    await waitUntil(async () => (await fetchEpoch(marek, channelId)) === 2);

    anna.setOnline(false);
    expect(await update).toBeInstanceOf(ApiError);
    await anna.restart();
    anna.setOnline(true);

    await expectFullExchange([marek, sofia, anna], channelId);
    expect(await fetchEpoch(anna, channelId)).toBe(2);
});

it("sends a message that was queued before an epoch change and a restart", async () => {
    const { anna, channelId, marek, org } = await createEncryptedChat();
    const sofia = await signInMlsDevice(await org.createMember());
    const sendRequest = vi
        .spyOn(marek.session.realtime, "request")
        .mockRejectedValue(new ApiError("network_error"));
    await getChat(marek).messages.sendMessage({ body: "queued", channelId });
    await waitUntil(() => sendRequest.mock.calls.some(([name]) => name === "message:send"));
    marek.setOnline(false);

    await addMember(anna, channelId, sofia.session.userId);
    await marek.restart();
    marek.setOnline(true);
    await waitForOutbox(marek);

    for (const device of [anna, marek, sofia]) {
        expect(await fetchBodies(device, channelId)).toEqual(["queued"]);
    }
});

it("delivers a message once if its acknowledgement is lost before an epoch change", async () => {
    const { anna, channelId, marek, members } = await createEncryptedChat();
    marek.dropResponses();
    await getChat(marek).messages.sendMessage({ body: "once", channelId });
    await expect.poll(() => readBodies(anna, channelId)).toEqual(["once"]);

    await signInMlsDevice(members.anna);
    marek.setOnline(true);
    await waitForOutbox(marek);

    expect(await fetchBodies(marek, channelId)).toEqual(["once"]);
    expect(await fetchBodies(anna, channelId)).toEqual(["once"]);
});

/** From the next restart on, every statement fails once `remainingCount` writes have run. */
function limitStorageWrites({ platform }: TestClient) {
    const limit = { remainingCount: Infinity };
    const openDatabase = platform.localDatabase.open.bind(platform.localDatabase);
    vi.spyOn(platform.logger, "error").mockReturnValue();
    vi.spyOn(platform.localDatabase, "open").mockImplementation(async () => {
        const connection = await openDatabase();
        limit.remainingCount = Infinity;
        return {
            close: () => connection.close(),
            execute(sql, parameters) {
                if (/^(insert|replace|update|delete|commit)/.test(sql)) limit.remainingCount -= 1;
                if (limit.remainingCount < 0) return Promise.reject(new Error("The app stopped"));
                return connection.execute(sql, parameters);
            },
        };
    });
    return limit;
}

it("recovers from a stop between any two storage writes", async () => {
    const { anna, marek, members, org } = await createEncryptedChat();
    const sofia = await signInMlsDevice(await org.createMember());
    sofia.setOnline(false);
    const limit = limitStorageWrites(marek);
    await marek.restart();

    // Marek must join by Welcome, decrypt a message, commit a removal and send.
    for (let writeCount = 0, hasStopped = true; hasStopped; writeCount += 1) {
        marek.setOnline(false);
        const channelId = await createEncryptedChannel(anna, [
            members.marek.id,
            sofia.session.userId,
        ]);
        await sendMessage(anna, { body: "question", channelId });
        await anna.session.api.removeChannelMember(channelId, sofia.session.userId);
        await getChat(marek).messages.sendMessage({ body: "answer", channelId });

        limit.remainingCount = writeCount;
        marek.setOnline(true);
        await waitUntil(() =>
            countOutboxEntries(marek.session.database).then(
                (count) => count === 0,
                () => true,
            ),
        );
        hasStopped = limit.remainingCount < 0;
        await marek.restart();
        await waitForOutbox(marek);
        await syncDevice(marek);

        expect(await fetchBodies(marek, channelId), `writeCount ${writeCount}`).toEqual([
            "question",
            "answer",
        ]);
        expect(await fetchBodies(anna, channelId)).toEqual(["question", "answer"]);
    }
}, 300_000);
