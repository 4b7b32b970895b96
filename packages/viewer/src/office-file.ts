import type { FileSource } from "./file-source";

import JSZip from "jszip";

const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

export class EncryptedFileError extends Error {}

/** Reads an Office Open XML or OpenDocument file. Rejects one that is encrypted or no zip archive. */
export async function readOfficeFile(
    source: FileSource,
): Promise<{ archive: JSZip; bytes: Uint8Array<ArrayBuffer> }> {
    const bytes = await source.readBytes();
    if (hasEncryptedPackage(bytes)) {
        throw new EncryptedFileError("The file has an EncryptedPackage stream");
    }
    const archive = await JSZip.loadAsync(bytes);
    const manifest = await archive.file("META-INF/manifest.xml")?.async("string");
    if (manifest?.includes("<manifest:encryption-data")) {
        throw new EncryptedFileError("manifest.xml has an encryption-data element");
    }
    return { archive, bytes };
}

/** MS-OFFCRYPTO 2.3.4.4 puts the archive in a compound file, whose stream names are UTF-16. */
function hasEncryptedPackage(bytes: Uint8Array): boolean {
    return (
        COMPOUND_FILE_SIGNATURE.every((byte, index) => bytes[index] === byte) &&
        new TextDecoder("utf-16le").decode(bytes).includes("EncryptedPackage")
    );
}
