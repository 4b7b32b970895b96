import type { TestClient } from "@kontor/testing/test-client";

import type { FileInfo } from "../../api";

import { readStoredMessages } from "@kontor/testing/stored-messages";
import { waitUntil } from "@kontor/testing/wait-until";
import { assert, expect, it } from "vitest";

import { createChannel, getChat, readMessages, waitForOutbox } from "../../../test/chat";
import { createEncryptedChat } from "../../../test/e2e";
import { LOCAL_FILE_RESOURCE } from "../../files/local-files";

async function queueFile(device: TestClient, channelId: string, name: string, content: string) {
    const source = device.platform.fileSystem.createDeviceFile(name, content, "image/png");
    const { createAttachment, sendMessage } = getChat(device).messages;
    const attachment = await createAttachment(
        await device.session.services.files.importFile(source),
    );
    return {
        channelId,
        id: await sendMessage({ attachments: [attachment], body: "first draft", channelId }),
    };
}

function receiveAttachment(device: TestClient, channelId: string) {
    return waitUntil(async () => (await readMessages(device, { channelId }))[0]?.attachments[0]);
}

async function downloadText({ platform, session }: TestClient, file: FileInfo) {
    return String(platform.fileSystem.readUri(await session.services.files.downloadFile(file)));
}

async function listCachedNames({ platform }: TestClient) {
    return (await platform.fileSystem.listFiles("cache")).map(({ name }) => name);
}

it("delivers a file of two segments and its thumbnail, queued before a restart", async () => {
    const { anna, channelId, marek } = await createEncryptedChat();
    const content = "0123456789".repeat(450_000);
    anna.setOnline(false);
    await queueFile(anna, channelId, "X-ray.png", content);

    await anna.restart();
    anna.setOnline(true);

    const { thumbnail, ...file } = await receiveAttachment(marek, channelId);
    assert(thumbnail);
    expect(file).toMatchObject({ name: "X-ray.png", mimeType: "image/png" });
    expect((await downloadText(marek, file)) === content).toBe(true);
    expect(await downloadText(marek, thumbnail)).toBe("jpeg 800");
});

it("uploads a readable copy when a received file is used outside the channel", async () => {
    const { anna, channelId, marek } = await createEncryptedChat();
    const plainChannelId = await createChannel(marek, [anna]);
    await queueFile(anna, channelId, "X-ray.png", "left femur");
    const attachments = [await receiveAttachment(marek, channelId)];

    await getChat(marek).messages.sendMessage({ attachments, body: "", channelId: plainChannelId });

    expect(await downloadText(anna, await receiveAttachment(anna, plainChannelId))).toBe(
        "left femur",
    );
});

it("reveals no text, emoji or attachment to the holder of the master key", async () => {
    const { anna, channelId, marek, members } = await createEncryptedChat();
    const { messages } = getChat(anna);
    for (const id of [await createChannel(anna, [marek]), channelId]) {
        const message = await queueFile(anna, id, "X-ray.png", "left femur");
        await messages.editMessage(message, "final text");
        await messages.setReaction(message, "🦴", true);
        await waitForOutbox(anna);
    }

    const storedMessages = await readStoredMessages(members.anna);

    const texts = ["final text", "🦴", "X-ray.png", "image/png", "left femur", "jpeg 800"];
    const [plainFindings, e2eFindings] = storedMessages.map(({ revealedText }) =>
        [...texts, "first draft"].filter((text) => revealedText.includes(text)),
    );
    expect(plainFindings).toEqual(texts);
    expect(e2eFindings).toEqual([]);
});

it("deletes the plaintext of a sent and of an opened file at the next start", async () => {
    const { anna, channelId, marek } = await createEncryptedChat();
    await queueFile(anna, channelId, "X-ray.png", "left femur");
    await downloadText(marek, await receiveAttachment(marek, channelId));
    await waitForOutbox(anna);

    await Promise.all([anna.restart(), marek.restart()]);

    expect([await listCachedNames(anna), await listCachedNames(marek)]).toEqual([[], []]);
});

it("downloads a sent file again after its plaintext was deleted", async () => {
    const { anna, channelId } = await createEncryptedChat();
    await queueFile(anna, channelId, "X-ray.png", "left femur");
    await waitForOutbox(anna);

    await anna.restart();

    expect(await downloadText(anna, await receiveAttachment(anna, channelId))).toBe("left femur");
});

it("keeps only the plaintext that a screen shows when the app enters the background", async () => {
    const { anna, channelId, marek } = await createEncryptedChat();
    await queueFile(anna, channelId, "X-ray.png", "left femur");
    const { thumbnail, ...file } = await receiveAttachment(marek, channelId);
    assert(thumbnail);
    await downloadText(marek, thumbnail);
    await marek.session.queryClient.query({
        queryKey: [LOCAL_FILE_RESOURCE, file.id, file.name],
        queryFn: () => marek.session.services.files.downloadFile(file),
    });

    marek.platform.lifecycle.setForeground(false);

    await expect.poll(() => listCachedNames(marek)).toEqual(["X-ray.png"]);
});

it("keeps the plaintext that another app reads when the app enters the background", async () => {
    const { anna, channelId, marek } = await createEncryptedChat();
    await queueFile(anna, channelId, "X-ray.png", "left femur");
    const { thumbnail, ...file } = await receiveAttachment(marek, channelId);
    assert(thumbnail);
    await downloadText(marek, thumbnail);

    await marek.session.services.files.runWithLocalFile(file, async () => {
        marek.platform.lifecycle.setForeground(false);

        await expect.poll(() => listCachedNames(marek)).toEqual(["X-ray.png"]);
    });
});
