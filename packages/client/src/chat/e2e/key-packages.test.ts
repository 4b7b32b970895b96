import { startServer } from "@kontor/testing/server";
import { advanceServerClock } from "@kontor/testing/server-clock";
import { expect, it, onTestFinished } from "vitest";

import { sendMessage } from "../../../test/chat";
import {
    createEncryptedChannel,
    createEncryptedChat,
    fetchBodies,
    syncDevice,
} from "../../../test/e2e";
import { getEncryptionStatus } from "./channel-devices";

it("adds an offline device to more channels than it has key packages", async () => {
    const { anna, marek, members } = await createEncryptedChat();
    marek.setOnline(false);
    const channelIds: string[] = [];
    while (channelIds.length < 12) {
        const channelId = await createEncryptedChannel(anna, [members.marek.id]);
        await sendMessage(anna, { body: "hello", channelId });
        channelIds.push(channelId);
    }

    marek.setOnline(true);
    await syncDevice(marek);

    for (const channelId of channelIds) {
        expect(await fetchBodies(marek, channelId)).toEqual(["hello"]);
    }
    expect((await marek.session.api.getKeyPackageStatus()).data.missingCount).toBe(0);
});

it("lets a device whose key packages expired join by itself", async () => {
    const server = await startServer();
    onTestFinished(server.stop);
    const { anna, marek, members } = await createEncryptedChat(server);
    marek.setOnline(false);
    await anna.client.stop();
    await advanceServerClock(server, 91 * 24 * 3_600_000);
    await anna.client.signIn(members.anna);

    const channelId = await createEncryptedChannel(anna, [members.marek.id]);
    const { absentUserIds } = await getEncryptionStatus(anna.session.database, channelId);
    await marek.client.stop();
    marek.setOnline(true);
    await marek.client.signIn(members.marek);
    await syncDevice(marek);
    await sendMessage(anna, { body: "hello", channelId });

    expect(absentUserIds).toEqual([members.marek.id]);
    expect(await fetchBodies(marek, channelId)).toEqual(["hello"]);
});
