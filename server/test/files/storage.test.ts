import type { ObjectStorage } from "../../src/storage/object-storage.ts";

import { randomBytes, randomUUID } from "node:crypto";
import { once } from "node:events";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";

import { describe, expect, test } from "vitest";

import { DAY_MS } from "../../src/clock.ts";
import { cleanUpFiles } from "../../src/modules/files/clean-up.ts";
import {
    MAX_FILE_BYTES,
    openFile,
    removeFileReferences,
    setFileReferences,
    storeFile,
} from "../../src/modules/files/index.ts";
import { getObjectKey, PART_BYTES } from "../../src/modules/files/parts.ts";
import { listParts } from "../../src/modules/files/repository.ts";
import { uploadPart } from "../../src/modules/files/upload.ts";
import { computeSha256, describeFile, putPart, startUpload, uploadFile } from "../support/files.ts";
import { createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";

// With the S3_* variables set, these tests run against that service.
const server = await startTestServer(
    Object.fromEntries(Object.entries(process.env).filter(([name]) => name.startsWith("S3_"))),
);
const { context } = server;
const member = await createMember(server);
const { orgId } = member.caller;
const twoPartContent = randomBytes(PART_BYTES + 200_000);

async function findObjectKey(fileId: string): Promise<string> {
    return (await listParts(context.database, fileId)).map(getObjectKey).join();
}

function readObject(key: string): Promise<Buffer> {
    return buffer(context.storage.readObject(key, { start: 0, end: 2 * PART_BYTES }));
}

async function addReference(fileId: string): Promise<string> {
    const id = randomUUID();
    await context.database
        .transaction()
        .execute((transaction) =>
            setFileReferences(transaction, { id, orgId, type: "message" }, [fileId]),
        );
    return id;
}

async function removeReference(referrerId: string): Promise<void> {
    await context.database
        .transaction()
        .execute((transaction) => removeFileReferences(transaction, "message", [referrerId]));
}

async function cleanUpAfter(delayMs: number): Promise<void> {
    await cleanUpFiles({ ...context, clock: { now: () => new Date(Date.now() + delayMs) } });
}

describe("upload", () => {
    test.each([0, 1, 65_536, PART_BYTES, twoPartContent.length])(
        "returns a file of %i bytes unchanged",
        async (sizeBytes) => {
            const content = twoPartContent.subarray(0, sizeBytes);
            const file = await uploadFile(member, content);

            const response = await member.http.get(`/files/${file.id}`).expect(200);

            expect(computeSha256(response.body)).toBe(computeSha256(content));
        },
    );

    test.each([
        ["file_too_large", describeFile(MAX_FILE_BYTES + 1)],
        ["file_name_too_long", describeFile(1, "a".repeat(256))],
    ])("refuses with %s before any bytes move", async (code, file) => {
        const response = await member.http.post("/files").send(file);

        expect(response.body.code).toBe(code);
    });

    test("lists only the missing parts when it resumes", async () => {
        const file = await startUpload(member, twoPartContent.length);
        await putPart(member, file.id, 1, twoPartContent.subarray(PART_BYTES));

        const response = await member.http.post("/files").send(file);

        expect(response.body.missingPartIndexes).toEqual([0]);
    });

    test("does not complete a file by a repeated part", async () => {
        const file = await startUpload(member, twoPartContent.length);
        const lastPart = twoPartContent.subarray(PART_BYTES);
        await Promise.all(
            [1, 1].map((partIndex) => putPart(member, file.id, partIndex, lastPart).expect(204)),
        );

        const response = await member.http.get(`/files/${file.id}`);

        expect(response.body.code).toBe("upload_incomplete");
    });

    test.each([
        ["short", "abc", "abc", "checksum_mismatch"],
        ["long", "abcde", "abcde", "payload_too_large"],
        ["damaged", "abcx", "abcd", "checksum_mismatch"],
    ])("refuses a %s part and keeps it missing", async (_description, sent, hashed, code) => {
        const file = await startUpload(member, 4);

        const response = await putPart(member, file.id, 0, Buffer.from(sent)).set(
            "Content-SHA256",
            computeSha256(Buffer.from(hashed)),
        );

        expect(response.body.code).toBe(code);
        expect(await listParts(context.database, file.id)).toEqual([]);
    });

    test("accepts a part again after its connection dropped", async () => {
        const uploader = await createMember(server);
        const file = await startUpload(uploader, 4);
        const request = uploader.http
            .put(`/files/${file.id}/parts/0`)
            .set({ "Content-Length": "4", "Content-SHA256": computeSha256(Buffer.from("abcd")) })
            .on("error", () => undefined);
        request.write("ab");
        await expect
            .poll(() =>
                context.database
                    .selectFrom("fileParts")
                    .select("id")
                    .where("orgId", "=", uploader.orgId)
                    .execute(),
            )
            .toHaveLength(1);
        request.abort();

        await putPart(uploader, file.id, 0, Buffer.from("abcd")).expect(204);

        expect(String((await uploader.http.get(`/files/${file.id}`)).body)).toBe("abcd");
    });

    test("refuses other content for a stored part", async () => {
        const file = await uploadFile(member, "abcd");

        const response = await putPart(member, file.id, 0, Buffer.from("wxyz"));

        expect(response.body.code).toBe("checksum_mismatch");
    });

    test("stores and opens a stream of unknown length for server code", async () => {
        const chunks = [twoPartContent.subarray(0, 1000), twoPartContent.subarray(1000)];

        const file = await storeFile(context, orgId, Readable.from(chunks));

        const content = await buffer(await openFile(context, orgId, file.id));
        expect(computeSha256(content)).toBe(computeSha256(twoPartContent));
    });
});

describe("download", async () => {
    const { id, sizeBytes } = await uploadFile(member, twoPartContent);

    test.each([
        ["0-0", 0, 0],
        ["65535-65536", 65_535, 65_536],
        [`${PART_BYTES - 3}-${PART_BYTES + 3}`, PART_BYTES - 3, PART_BYTES + 3],
        ["-10", sizeBytes - 10, sizeBytes - 1],
    ])("serves the range %s", async (range, start, end) => {
        const response = await member.http
            .get(`/files/${id}`)
            .set("Range", `bytes=${range}`)
            .expect(206);

        expect(response.get("Content-Range")).toBe(`bytes ${start}-${end}/${sizeBytes}`);
        expect(response.body).toEqual(twoPartContent.subarray(start, end + 1));
    });

    test("refuses a range beyond the end", async () => {
        const response = await member.http.get(`/files/${id}`).set("Range", `bytes=${sizeBytes}-`);

        expect(response.status).toBe(416);
    });

    test.each<[string, (ciphertext: Buffer) => Uint8Array]>([
        ["altered at its start", (ciphertext) => ciphertext.fill(0, 20, 40)],
        ["altered at its end", (ciphertext) => ciphertext.fill(0, 150_000, 150_020)],
        ["cut after a segment", (ciphertext) => ciphertext.subarray(0, 65_564)],
        ["missing its first segment", (ciphertext) => ciphertext.subarray(65_564)],
    ])("fails when the ciphertext is %s", async (_description, damageCiphertext) => {
        const file = await uploadFile(member, randomBytes(160_000));
        const key = await findObjectKey(file.id);
        await context.storage.writeObject(
            key,
            Readable.from([damageCiphertext(await readObject(key))]),
        );
        context.logger.level = "silent";

        await expect(member.http.get(`/files/${file.id}`).expect(200)).rejects.toThrow();
    });
});

describe("streaming", () => {
    test("writes the start of a part before its end has arrived", async () => {
        const file = await startUpload(member, PART_BYTES);
        const content = twoPartContent.subarray(0, PART_BYTES);
        let writtenBytes = 0;
        const writeObject: ObjectStorage["writeObject"] = async (_key, ciphertext) => {
            for await (const chunk of ciphertext) {
                writtenBytes += chunk.length;
            }
        };
        let writtenBytesBeforeEnd = 0;
        function* readContent(): Generator<Buffer> {
            yield content.subarray(0, -1000);
            writtenBytesBeforeEnd = writtenBytes;
            yield content.subarray(-1000);
        }

        await uploadPart(
            { ...context, storage: { ...context.storage, writeObject } },
            member.caller,
            {
                content: readContent(),
                digest: Buffer.from(computeSha256(content), "hex"),
                fileId: file.id,
                partIndex: 0,
            },
        );

        expect(writtenBytesBeforeEnd).toBeGreaterThan(PART_BYTES - 65_536);
    });

    test("serves the start of a file before it has read the rest", async () => {
        const file = await storeFile(context, orgId, twoPartContent);
        let readBytes = 0;
        const readObject: ObjectStorage["readObject"] = async function* (key, range) {
            for await (const chunk of context.storage.readObject(key, range)) {
                readBytes += chunk.length;
                yield chunk;
            }
        };
        const storage = { ...context.storage, readObject };

        const content = await openFile({ ...context, storage }, orgId, file.id);
        await once(content, "readable");
        content.destroy();

        expect(readBytes).toBeLessThan(PART_BYTES / 2);
    });
});

describe("clean-up", () => {
    test("keeps an upload that is less than a day old", async () => {
        const file = await uploadFile(member);

        await cleanUpAfter(DAY_MS / 2);

        expect(await listParts(context.database, file.id)).toHaveLength(1);
    });

    test("deletes the objects of an abandoned upload", async () => {
        const file = await startUpload(member, PART_BYTES + 1);
        await putPart(member, file.id, 1, Buffer.from("a"));
        const key = await findObjectKey(file.id);

        await cleanUpAfter(2 * DAY_MS);

        await expect(readObject(key)).rejects.toThrow();
    });

    test("keeps a file while one reference remains", async () => {
        const file = await uploadFile(member);
        await addReference(file.id);
        await removeReference(await addReference(file.id));

        await cleanUpAfter(2 * DAY_MS);

        expect(String(await buffer(await openFile(context, orgId, file.id)))).toBe("content");
    });

    test("deletes a file as soon as its last reference is gone", async () => {
        const file = await uploadFile(member);
        await removeReference(await addReference(file.id));

        await cleanUpAfter(0);

        expect(await listParts(context.database, file.id)).toEqual([]);
    });
});
