import type JSZip from "jszip";

/** A missing or malformed entry gives a document that contains a `parsererror` element. */
export async function parseEntry(archive: JSZip, entryPath: string): Promise<Document> {
    const xml = await archive.file(entryPath)?.async("string");
    return new DOMParser().parseFromString(xml ?? "", "application/xml");
}
