import type { TestClient } from "@kontor/testing/test-client";

import { readFile } from "node:fs/promises";
import path from "node:path";

import { startServer } from "@kontor/testing/server";
import { createTestClient } from "@kontor/testing/test-client";
import { afterAll, assert, beforeAll, describe, expect, it } from "vitest";
import { z } from "zod";

import { readBodies, readMessages, waitForOutbox } from "../../test/chat";
import { searchDecryptedMessages } from "../chat/e2e/decrypted-messages";
import { readDraft } from "../chat/storage/drafts";
import { countOutboxEntries } from "../outbox";

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, "../../../../server/dev/upgrade/fixture");
const RECORDED_SERVER_URL = "https://kontor.example";

const { channelIds } = z
    .object({ channelIds: z.object({ encrypted: z.string(), plain: z.string() }) })
    .parse(JSON.parse(await readFixtureText("manifest.json")));

const phoneStorageSchema = z.object({
    secureStorage: z.record(z.string(), z.unknown()),
    files: z.array(
        z.object({
            path: z.object({ area: z.literal("outbox"), id: z.string(), name: z.string() }),
            base64: z.string(),
        }),
    ),
});

const server = await startServer({ TEST_UPGRADE: "true" });
const device = await startUpgradedDevice();
afterAll(async () => {
    await device.close();
    await server.stop();
});

function readFixtureText(name: string): Promise<string> {
    return readFile(path.join(FIXTURE_DIRECTORY, name), "utf8");
}

/** Starts an offline client on the storage that the released app left behind. */
async function startUpgradedDevice(): Promise<TestClient> {
    const testClient = await createTestClient({ serverUrl: server.url });
    const { fileSystem, localDatabase, preferences, secureStorage } = testClient.platform;
    const json = (await readFixtureText("phone/storage.json")).replace(
        RECORDED_SERVER_URL,
        testClient.client.serverUrlStore.getState(),
    );
    const storage = phoneStorageSchema.parse(JSON.parse(json));
    await preferences.setItem("hasStoredAccount", "true");
    for (const [key, value] of Object.entries(storage.secureStorage)) {
        await secureStorage.setItem(key, JSON.stringify(value));
    }
    for (const file of storage.files) {
        await fileSystem.appendBytes(file.path, Buffer.from(file.base64, "base64"));
    }
    await localDatabase.replaceFile(path.join(FIXTURE_DIRECTORY, "phone/database.sqlite"));
    testClient.setOnline(false);
    await testClient.restart();
    return testClient;
}

describe("offline after an upgrade", () => {
    it("shows the history and the unsent message of an E2E channel", async () => {
        expect(await readBodies(device, channelIds.encrypted)).toEqual([
            "own history",
            "received history",
            "unsent",
        ]);
    });

    it("searches the E2E history", async () => {
        const messages = await searchDecryptedMessages(device.session.database, { query: "rece" });

        expect(messages).toMatchObject([{ body: "received history" }]);
    });

    it("keeps a draft", async () => {
        const timeline = { channelId: channelIds.encrypted };

        expect(await readDraft(device.session.database, timeline)).toBe("draft");
    });
});

describe("online after an upgrade", () => {
    beforeAll(async () => {
        device.setOnline(true);
        await waitForOutbox(device);
    });

    it("sends the queued messages, task and mail", async () => {
        const { api, database } = device.session;

        expect(await countOutboxEntries(database)).toBe(0);
        expect((await api.listMessages(channelIds.plain)).data.items[0]?.body).toBe("unsent");
        expect((await api.listTasks({ query: "unsent" })).data.items).toHaveLength(1);
        expect((await api.listMail({ folder: "inbox" })).data.items[0]?.subject).toBe("unsent");
    });

    it("decrypts a message with the stored MLS group", async () => {
        await expect
            .poll(() => readBodies(device, channelIds.encrypted))
            .toEqual(["own history", "received history", "not yet received", "unsent"]);
    });

    it("opens an encrypted attachment", async () => {
        const messages = await readMessages(device, { channelId: channelIds.encrypted });
        const attachment = messages[1]?.attachments[0];
        assert(attachment);

        const uri = await device.session.services.files.downloadFile(attachment);

        expect(String(device.platform.fileSystem.readUri(uri))).toBe("encrypted attachment");
    });
});
