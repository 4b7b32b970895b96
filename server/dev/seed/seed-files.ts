import type { Caller } from "../../src/api/caller.ts";
import type { ServerContext } from "../../src/context.ts";
import type { FileInfo } from "../../src/modules/files/index.ts";

import { createReadStream } from "node:fs";
import path from "node:path";

import mime from "mime";

import { storeFile } from "../../src/modules/files/index.ts";

export interface SeedFile {
    name: string;
    /** A file in ./files. */
    source: string;
}

/** Stores the file as if `caller` had uploaded it. */
export async function uploadSeedFile(
    context: ServerContext,
    caller: Caller,
    { name, source }: SeedFile,
): Promise<FileInfo> {
    const content = createReadStream(path.join(import.meta.dirname, "files", source));
    const file = await storeFile(context, caller.orgId, content);
    await context.database
        .updateTable("files")
        .set({ uploaderId: caller.userId })
        .where("id", "=", file.id)
        .execute();
    return { ...file, mimeType: mime.getType(source) ?? "application/octet-stream", name };
}
