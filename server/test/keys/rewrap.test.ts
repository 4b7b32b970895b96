import { randomUUID } from "node:crypto";

import { expect, onTestFinished, test, vi } from "vitest";

import { generateKey } from "../../src/crypto/aes-gcm.ts";
import { KEY_RETIREMENT_DELAY_MS, maintainKeys } from "../../src/modules/keys/maintenance.ts";
import { RECORD_KEY_ACTIVATION_DELAY_MS } from "../../src/modules/keys/record-key-cache.ts";
import { REWRAP_BATCH_SIZE, rewrapNextBatch } from "../../src/modules/keys/rewrap.ts";
import {
    connectMember,
    createChannel,
    sendMessage,
    waitForMessageBacklog,
} from "../support/chat.ts";
import { uploadFile } from "../support/files.ts";
import { createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";
import {
    connectTestKey,
    createByokOrg,
    createTestKey,
    getKeyState,
    KEY_SERVICE_ENVIRONMENT,
    waitForRewrap,
} from "../support/transit.ts";

const server = await startTestServer(KEY_SERVICE_ENVIRONMENT);
const { context } = server;

/** Connects a key while enqueued jobs are dropped, so that the test controls the rewrap. */
async function connectWithoutJobs(fileCount = 1) {
    const admin = await createMember(server, { role: "admin" });
    const file = await uploadFile(admin, "content");
    await insertFiles(
        admin.orgId,
        await context.keyRing.wrapKey(admin.orgId, generateKey()),
        fileCount,
    );
    const key = await createTestKey(server);
    const enqueue = vi.spyOn(context.jobs, "enqueue").mockResolvedValue();
    const restoreJobs = () => enqueue.mockRestore();
    onTestFinished(restoreJobs);
    await admin.http.put("/org-key/byok").send(key.connection).expect(200);
    return { admin, file, key, restoreJobs };
}

async function insertFiles(
    orgId: string,
    dataKey: { orgKeyVersion: number; wrappedKey: Buffer },
    fileCount: number,
) {
    const values = { ...dataKey, missingPartCount: 0, orgId, sizeBytes: 0 };
    const rows = Array.from({ length: fileCount }, () => ({ ...values, id: randomUUID() }));
    await context.database.insertInto("files").values(rows).execute();
}

async function listKeyVersions(orgId: string) {
    const query = context.database.selectFrom("orgKeys").select("version").orderBy("version");
    return (await query.where("orgId", "=", orgId).execute()).map((row) => row.version);
}

test("keeps a file readable before its data key is rewrapped", async () => {
    const { admin, file } = await connectWithoutJobs();

    await admin.http.get(`/files/${file.id}`).expect(200, Buffer.from("content"));
});

test("reports progress after each batch", async () => {
    const { admin } = await connectWithoutJobs(REWRAP_BATCH_SIZE);

    await rewrapNextBatch(context, admin.orgId);

    const { rewrap } = await getKeyState(admin);
    expect(rewrap).toEqual({ remainingCount: 1, totalCount: REWRAP_BATCH_SIZE + 2 });
});

test("resumes after an outage", async () => {
    const { admin, key, restoreJobs } = await connectWithoutJobs(2 * REWRAP_BATCH_SIZE);
    await rewrapNextBatch(context, admin.orgId);
    await key.setAccess(false);
    await rewrapNextBatch(context, admin.orgId);
    restoreJobs();
    await key.setAccess(true);

    await admin.http.post("/org-key/verify").expect(200);

    await waitForRewrap(admin);
});

test("rewraps every data key except a corrupt one", async () => {
    const { admin } = await connectWithoutJobs(5);
    const wrappedKey = Buffer.alloc(60);
    await insertFiles(admin.orgId, { orgKeyVersion: 1, wrappedKey }, 1);
    onTestFinished(async () => {
        await context.database.deleteFrom("files").where("wrappedKey", "=", wrappedKey).execute();
    });
    vi.spyOn(context.logger, "error").mockReturnValueOnce();

    await rewrapNextBatch(context, admin.orgId);

    expect((await getKeyState(admin)).rewrap).toMatchObject({ remainingCount: 1 });
});

test("rewraps a file that a slow request stores after the last batch", async () => {
    const admin = await createMember(server, { role: "admin" });
    const dataKey = await context.keyRing.wrapKey(admin.orgId, generateKey());
    await connectTestKey(server, admin);
    await maintainKeys(context);
    await insertFiles(admin.orgId, dataKey, 1);

    await maintainKeys(context);

    await waitForRewrap(admin);
});

test("deletes the managed key once it wraps nothing", async () => {
    const { admin } = await createByokOrg(server);
    server.clock.advance(KEY_RETIREMENT_DELAY_MS);

    await maintainKeys(context);

    expect(await listKeyVersions(admin.orgId)).toEqual([2]);
});

test("keeps a replaced key while it wraps a data key", async () => {
    const { admin } = await connectWithoutJobs();
    server.clock.advance(KEY_RETIREMENT_DELAY_MS);

    await maintainKeys(context);

    expect(await listKeyVersions(admin.orgId)).toEqual([1, 2]);
});

test("encrypts later text with a record key that an earlier backup lacks", async () => {
    const admin = await createMember(server, { role: "admin" });
    const earlierCipher = await context.keyRing.getRecordCipher(admin.orgId);
    await connectTestKey(server, admin);
    server.clock.advance(RECORD_KEY_ACTIVATION_DELAY_MS);

    const cipher = await context.keyRing.getRecordCipher(admin.orgId);

    const ciphertext = cipher.encryptText("row", "text");
    expect(() => earlierCipher.decryptText("row", ciphertext)).toThrow(/no record key/);
});

test("searches text under both record keys", async () => {
    const admin = await connectMember(server, { role: "admin" });
    const channelId = await createChannel(admin);
    await sendMessage(admin, { body: "handover before", channelId });
    await waitForMessageBacklog(server);
    await connectTestKey(server, admin);
    server.clock.advance(RECORD_KEY_ACTIVATION_DELAY_MS);
    await sendMessage(admin, { body: "handover after", channelId });
    await waitForMessageBacklog(server);

    const { body } = await admin.http.get("/search/messages").query({ query: "handover" });

    expect(body.items).toMatchObject([{ body: "handover after" }, { body: "handover before" }]);
});
