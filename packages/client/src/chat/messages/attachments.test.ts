import type { TestClient } from "@kontor/testing/test-client";

import { readFile } from "node:fs/promises";

import { waitUntil } from "@kontor/testing/wait-until";
import { assert, expect, test, vi } from "vitest";

import { createChat, getChat, readMessages, readOverview, waitForOutbox } from "../../../test/chat";
import { MAX_ATTACHMENTS_PER_MESSAGE } from "./attachments";

async function queueFile(device: TestClient, channelId: string, name: string) {
    const source = device.platform.fileSystem.createDeviceFile(name, "content");
    const { createAttachment, sendMessage } = getChat(device).messages;
    const attachment = await createAttachment(
        await device.session.services.files.importFile(source),
    );
    return sendMessage({ attachments: [attachment], body: "", channelId });
}

async function receiveAttachment(device: TestClient, channelId: string) {
    await waitUntil(async () => (await readMessages(device, { channelId })).length > 0);
    const attachment = (await readMessages(device, { channelId }))[0]?.attachments[0];
    assert(attachment);
    return attachment;
}

test("delivers an attachment that was queued offline before a restart", async () => {
    const { anna, channelId, marek } = await createChat();
    anna.setOnline(false);
    await queueFile(anna, channelId, "50% #1.pdf");

    await anna.restart();
    anna.setOnline(true);

    const uri = await marek.session.services.files.downloadFile(
        await receiveAttachment(marek, channelId),
    );
    expect(String(marek.platform.fileSystem.readUri(uri))).toBe("content");
});

test("sends an image with a thumbnail", async () => {
    const { anna, channelId, marek } = await createChat();

    await queueFile(anna, channelId, "Plan.png");

    const { thumbnail } = await receiveAttachment(marek, channelId);
    assert(thumbnail);
    const uri = await marek.session.services.files.downloadFile(thumbnail);
    expect(String(marek.platform.fileSystem.readUri(uri))).toBe("jpeg 800");
});

test("sends a photo from the document picker as a new JPEG", async () => {
    const { anna, channelId, marek } = await createChat();

    await queueFile(anna, channelId, "IMG_1.HEIC");

    const uri = await marek.session.services.files.downloadFile(
        await receiveAttachment(marek, channelId),
    );
    expect(String(marek.platform.fileSystem.readUri(uri))).toBe("jpeg 4096");
});

test("refuses a photo whose metadata cannot be removed", async () => {
    const { anna, channelId } = await createChat();
    vi.spyOn(anna.platform.imageEncoder, "encodeImage").mockRejectedValue(new Error("No decoder"));

    await expect(queueFile(anna, channelId, "IMG_1.HEIC")).rejects.toMatchObject({
        code: "photo_undecodable",
    });
});

test("previews a message without text by its attachment's name", async () => {
    const { anna, channelId } = await createChat();

    await queueFile(anna, channelId, "Rota.xlsx");
    await waitForOutbox(anna);

    expect((await readOverview(anna, channelId))?.lastMessage?.body).toBe("Rota.xlsx");
});

test("cancels a stalled upload when its message is deleted", async () => {
    const { anna, channelId } = await createChat();
    const startUpload = vi.spyOn(anna.session.api, "startUpload");
    anna.dropResponses();
    const id = await queueFile(anna, channelId, "Video.mp4");
    await waitUntil(() => startUpload.mock.calls.length > 0);

    await getChat(anna).messages.deleteMessage({ channelId, id });

    expect(await readMessages(anna, { channelId })).toEqual([]);
});

test("has the server's attachment limit", async () => {
    const { components } = JSON.parse(
        await readFile(`${import.meta.dirname}/../../../../../server/openapi.json`, "utf8"),
    );

    expect(components.schemas.Message.properties.attachments.maxItems).toBe(
        MAX_ATTACHMENTS_PER_MESSAGE,
    );
});
