import type { TestClient } from "@kontor/testing/test-client";

import type { FileInfo } from "../api";

import { randomBytes } from "node:crypto";

import { expect, test, vi } from "vitest";

import { createMember, signInDevice } from "../../test/clients";
import { ApiError } from "../api";
import { getFileKind } from "./file-kind";
import { getFilePath } from "./file-name";

const PART_BYTES = 4 * 1024 * 1024;
const twoPartContent = randomBytes(PART_BYTES + 1000);
const member = await createMember();

function importFile(
    { platform, session }: TestClient,
    name: string,
    content: string | Uint8Array,
): Promise<FileInfo> {
    return session.services.files.importFile(platform.fileSystem.createDeviceFile(name, content));
}

/** Uploads `content`, and leaves no copy on the device. */
async function storeFile(device: TestClient, content: string | Uint8Array): Promise<FileInfo> {
    const file = await importFile(device, "notes.bin", content);
    await device.session.services.files.uploadFiles([file]);
    await device.platform.fileSystem.erase();
    return file;
}

async function downloadContent({ platform, session }: TestClient, file: FileInfo): Promise<Buffer> {
    return platform.fileSystem.readUri(await session.services.files.downloadFile(file));
}

test.each([0, twoPartContent.length])(
    "transfers a file of %i bytes unchanged",
    async (sizeBytes) => {
        const device = await signInDevice(member);
        const content = twoPartContent.subarray(0, sizeBytes);

        const downloadedContent = await downloadContent(device, await storeFile(device, content));

        expect(downloadedContent.equals(content)).toBe(true);
    },
);

test("resumes an upload with only the missing part", async () => {
    const device = await signInDevice(member);
    const { files } = device.session.services;
    const file = await importFile(device, "video.mp4", twoPartContent);
    const uploadPart = vi
        .spyOn(device.session.api, "uploadPart")
        .mockRejectedValueOnce(new ApiError("network_error"));
    await expect(files.uploadFiles([file])).rejects.toMatchObject({ code: "network_error" });
    const failedIndex = uploadPart.mock.calls[0]?.[1];
    uploadPart.mockClear();

    await files.uploadFiles([file]);

    expect(uploadPart.mock.calls.map(([, partIndex]) => partIndex)).toEqual([failedIndex]);
});

test("caches no range that follows a failed one", async () => {
    const device = await signInDevice(member);
    const file = await storeFile(device, twoPartContent);
    vi.spyOn(device.session.api, "downloadFile").mockRejectedValueOnce(
        new ApiError("network_error"),
    );

    await expect(downloadContent(device, file)).rejects.toMatchObject({ code: "network_error" });

    expect(await device.platform.fileSystem.listFiles("cache")).toEqual([]);
});

test("fails a download whose cached bytes the system deletes", async () => {
    const device = await signInDevice(member);
    const { fileSystem } = device.platform;
    const file = await storeFile(device, "abcdef");
    await fileSystem.appendBytes(getFilePath("cache", file), Buffer.from("abc"));
    const unsubscribe = device.session.services.files.downloadStore.subscribe(() => {
        unsubscribe();
        void fileSystem.erase();
    });

    await expect(downloadContent(device, file)).rejects.toThrow("has 0 bytes at offset 3");
});

test("resumes a download at the end of the cached bytes", async () => {
    const device = await signInDevice(member);
    const file = await storeFile(device, "abcdef");
    await device.platform.fileSystem.appendBytes(getFilePath("cache", file), Buffer.from("ABC"));

    expect(String(await downloadContent(device, file))).toBe("ABCdef");
});

test("writes one copy when two screens download a file at once", async () => {
    const device = await signInDevice(member);
    const file = await storeFile(device, "abc");

    const contents = await Promise.all([file, file].map((each) => downloadContent(device, each)));

    expect(contents.map(String)).toEqual(["abc", "abc"]);
});

test("reports the server's refusal of a download", async () => {
    const file = await storeFile(await signInDevice(member), "abc");

    await expect(downloadContent(await signInDevice(), file)).rejects.toMatchObject({
        code: "not_found",
    });
});

test("erases downloaded files at sign-out", async () => {
    const device = await signInDevice(member);
    await downloadContent(device, await storeFile(device, "abc"));

    await device.client.signOut();

    expect(await device.platform.fileSystem.listFiles("cache")).toEqual([]);
});

test("releases an imported file without an outbox entry at the next start", async () => {
    const device = await signInDevice(member);
    await importFile(device, "notes.txt", "abc");

    await device.restart();

    expect(await device.platform.fileSystem.listFiles("outbox")).toEqual([]);
});

test.each([
    ["file_too_large", "video.mp4", 100 * 1024 * 1024 + 1],
    ["file_name_too_long", "a".repeat(256), 1],
])("refuses an import with %s", async (code, name, sizeBytes) => {
    const device = await signInDevice(member);

    await expect(importFile(device, name, new Uint8Array(sizeBytes))).rejects.toMatchObject({
        code,
    });
});

test("imports a photo as a new JPEG", async () => {
    const device = await signInDevice(member);
    const source = device.platform.fileSystem.createDeviceFile("IMG_1.HEIC", "GPS", "image/heic");

    const file = await device.session.services.files.importMedia(source);

    expect(file).toMatchObject({ mimeType: "image/jpeg", name: "IMG_1.jpg" });
    expect(String(await downloadContent(device, file))).toBe("jpeg 4096");
});

test("removes the metadata of a photo that is stored on the server", async () => {
    const device = await signInDevice(member);
    const photo = { ...(await storeFile(device, "GPS")), name: "Ward.jpg" };

    const copy = await device.session.services.files.removeMetadata(photo);

    expect(String(await downloadContent(device, copy))).toBe("jpeg 4096");
});

test.each(["importMedia", "removeMetadata"])("erases a video's location in %s", async (method) => {
    const device = await signInDevice(member);
    const { files } = device.session.services;
    const content = "\0\0\0\x0cftypisom\0\0\0\x13moov\0\0\0\x0budtaGPS";
    const source = device.platform.fileSystem.createDeviceFile("Ward.mp4", content, "video/mp4");

    const video =
        method === "importMedia"
            ? await files.importMedia(source)
            : await files.removeMetadata(await files.importFile(source));

    expect(String(await downloadContent(device, video))).toMatch(/moov.{4}free\0{3}$/);
});

test("does not encode an imported photo twice", async () => {
    const { platform, session } = await signInDevice(member);
    const { importMedia, removeMetadata } = session.services.files;
    const photo = await importMedia(platform.fileSystem.createDeviceFile("IMG_1.jpg", "GPS"));

    expect(await removeMetadata(photo)).toEqual(photo);
});

test.each([
    ["Αναφορά.pdf", "Αναφορά.pdf"],
    ["Отчёт.pdf", "Отчёт.pdf"],
    ["a b.docx", "a b.docx"],
    ["a%20b.docx", "a%20b.docx"],
    ["50% #1.pdf", "50% #1.pdf"],
    ["../a/b.txt", ".._a_b.txt"],
    ["..", "_"],
    [`${"語".repeat(251)}.pdf`, `${"語".repeat(83)}.pdf`],
])("caches name %# under a valid path segment", (name, expectedName) => {
    expect(getFilePath("cache", { id: "1", name }).name).toBe(expectedName);
});

test.each([
    ["Report.PDF", "application/octet-stream", "pdf"],
    ["scan", "image/png", "image"],
    ["data.csv", "application/vnd.ms-excel", "text"],
    ["model.dwg", "application/acad", "other"],
])("classifies %s of type %s as %s", (name, mimeType, expectedKind) => {
    expect(getFileKind({ mimeType, name })).toBe(expectedKind);
});
