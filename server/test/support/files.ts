import type { FileInfo } from "../../src/modules/files/index.ts";
import type { TestMember } from "./members.ts";

import { createHash, randomUUID } from "node:crypto";

import { PART_BYTES } from "../../src/modules/files/parts.ts";

export function describeFile(sizeBytes: number, name = "notes.txt"): FileInfo {
    return { id: randomUUID(), mimeType: "text/plain", name, sizeBytes };
}

export function computeSha256(content: Buffer): string {
    return createHash("sha256").update(content).digest("hex");
}

export async function startUpload(
    member: TestMember,
    sizeBytes: number,
    name?: string,
): Promise<FileInfo> {
    const file = describeFile(sizeBytes, name);
    await member.http.post("/files").send(file).expect(200);
    return file;
}

export function putPart(member: TestMember, fileId: string, partIndex: number, content: Buffer) {
    return member.http
        .put(`/files/${fileId}/parts/${partIndex}`)
        .type("application/octet-stream")
        .set("Content-SHA256", computeSha256(content))
        .send(content);
}

export async function uploadFile(
    member: TestMember,
    content: Buffer | string = "content",
    name?: string,
): Promise<FileInfo> {
    const bytes = Buffer.from(content);
    const file = await startUpload(member, bytes.length, name);
    for (let offset = 0; offset < bytes.length; offset += PART_BYTES) {
        await putPart(
            member,
            file.id,
            offset / PART_BYTES,
            bytes.subarray(offset, offset + PART_BYTES),
        ).expect(204);
    }
    return file;
}
