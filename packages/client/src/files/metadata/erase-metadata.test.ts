import { createFakeFileSystem } from "@kontor/testing/fake-file-system";
import { expect, test } from "vitest";

import { getFilePath } from "../file-name";
import { eraseMetadata } from "./erase-metadata";
import { listTiffEdits } from "./tiff";

/** Takes and resolves bytes as Latin-1 text. */
async function eraseFromContent(content: string): Promise<string> {
    const fileSystem = createFakeFileSystem();
    const file = { id: "1", mimeType: "image/png", name: "picture", sizeBytes: content.length };
    const path = getFilePath("outbox", file);
    await fileSystem.appendBytes(path, Buffer.from(content, "latin1"));
    const copy = await eraseMetadata(fileSystem, file, path);
    const bytes = await fileSystem.readBytes(getFilePath("outbox", copy), 0, copy.sizeBytes);
    return Buffer.from(bytes).toString("latin1");
}

function encodeInteger(value: number, byteCount: number, byteOrder: "BE" | "LE" = "BE"): string {
    const bytes = Buffer.alloc(byteCount);
    bytes[`writeUInt${byteOrder}`](value, 0, byteCount);
    return bytes.toString("latin1");
}

function createBox(type: string, ...contents: string[]): string {
    const data = contents.join("");
    return encodeInteger(data.length + 8, 4) + type + data;
}

/** One page with a GPS directory at offset 26, whose latitude is at offset 44. */
function createTiff(byteOrder: "BE" | "LE"): string {
    const encodeShorts = (...values: number[]) =>
        values.map((value) => encodeInteger(value, 2, byteOrder)).join("");
    const encodeLongs = (...values: number[]) =>
        values.map((value) => encodeInteger(value, 4, byteOrder)).join("");
    return [
        (byteOrder === "LE" ? "II" : "MM") + encodeShorts(42) + encodeLongs(8),
        encodeShorts(1, 34_853, 4) + encodeLongs(1, 26, 0),
        encodeShorts(1, 2, 5) + encodeLongs(1, 44, 0),
        "latitude",
        "pixels",
    ].join("");
}

test("drops the Exif and XMP chunks of a PNG file", async () => {
    const createChunk = (type: string, data: string) =>
        `${encodeInteger(data.length, 4)}${type}${data}csum`;
    const start = `\x89PNG\r\n\x1a\n${createChunk("IHDR", "size")}`;
    const [pixels, end] = [createChunk("IDAT", "pixels"), createChunk("IEND", "")];
    const content = start + createChunk("eXIf", "GPS") + pixels + createChunk("iTXt", "GPS") + end;

    expect(await eraseFromContent(content)).toBe(start + pixels + end);
});

test("turns the Exif chunk of a WebP file into padding", async () => {
    const createWebp = (flags: string, lastChunk: string) =>
        `RIFFsizeWEBPVP8X\x02\0\0\0${flags}\0VP8L\x05\0\0\0pixel\0${lastChunk}`;

    expect(await eraseFromContent(createWebp("\x18", "EXIF\x03\0\0\0GPS\0"))).toBe(
        createWebp("\x10", "JUNK\x03\0\0\0\0\0\0\0"),
    );
});

test.each(["BE", "LE"] as const)("empties the GPS directory of a %s TIFF file", async (order) => {
    const content = createTiff(order);

    expect(await eraseFromContent(content)).toBe(`${content.slice(0, 26)}${"\0".repeat(26)}pixels`);
});

test("refuses a TIFF file whose GPS directory is cut", async () => {
    await expect(eraseFromContent(createTiff("BE").slice(0, 30))).rejects.toMatchObject({
        code: "photo_undecodable",
    });
});

test("turns the metadata boxes of a video into padding", async () => {
    const largeBox = `\0\0\0\x01mdat\0\0\0\0${encodeInteger(22, 4)}frames`;
    const createVideo = (trackBox: string, movieBox: string) =>
        createBox("ftyp", "qt  ") +
        largeBox +
        createBox("moov", createBox("trak", createBox("mdia", "index"), trackBox), movieBox);
    const padding = createBox("free", "\0\0\0");

    expect(
        await eraseFromContent(createVideo(createBox("udta", "GPS"), createBox("meta", "GPS"))),
    ).toBe(createVideo(padding, padding));
});

test("keeps the meta box that holds a HEIF image", async () => {
    const content = createBox("ftyp", "heic") + createBox("meta", "image");

    expect(await eraseFromContent(content)).toBe(content);
});

test("erases a TIFF value that many entries share without a copy for each", async () => {
    const [entryCount, valueBytes] = [100, 1000];
    const valueOffset = 8 + 2 + entryCount * 12 + 4;
    const entry = `${encodeInteger(700, 2)}\0\x01${encodeInteger(valueBytes, 4)}${encodeInteger(valueOffset, 4)}`;
    const header = `MM\0*\0\0\0\x08${encodeInteger(entryCount, 2)}${entry.repeat(entryCount)}\0\0\0\0`;
    const content = header + "x".repeat(valueBytes);
    const bytes = Uint8Array.from(Buffer.from(content, "latin1"));

    const edits = await listTiffEdits({
        readBytes: (offset, length) => Promise.resolve(bytes.slice(offset, offset + length)),
        sizeBytes: bytes.length,
    });

    expect(edits.filter(({ replacement }) => replacement)).toEqual([]);
    expect(await eraseFromContent(content)).toBe(header + "\0".repeat(valueBytes));
});
