import type { ServerContext } from "../../context.ts";
import type { FileInfo } from "./schemas.ts";

import { randomUUID } from "node:crypto";

import { sql } from "kysely";

import { generateKey } from "../../crypto/aes-gcm.ts";
import { splitIntoBlocks } from "./blocks.ts";
import { PART_BYTES, writePart } from "./parts.ts";
import { getFileExpiry } from "./repository.ts";

/**
 * Stores content of any size that the server received or produced. The file expires unless a record
 * references it. It uses its own database connections, so call it before opening a transaction.
 */
export async function storeFile(
    context: ServerContext,
    orgId: string,
    content: AsyncIterable<Uint8Array> | Uint8Array,
): Promise<Pick<FileInfo, "id" | "sizeBytes">> {
    const dataKey = generateKey();
    const file = { id: randomUUID(), sizeBytes: 0 };
    const partIds: string[] = [];
    const source = content instanceof Uint8Array ? [content] : content;
    for await (const block of splitIntoBlocks(source, PART_BYTES)) {
        partIds.push(
            await writePart(context, dataKey, { orgId, partIndex: partIds.length }, [block]),
        );
        file.sizeBytes += block.length;
    }

    const wrappedKey = await context.keyRing.wrapKey(orgId, dataKey);
    const expiresAt = getFileExpiry(context.clock);
    await context.database.transaction().execute(async (transaction) => {
        await transaction
            .insertInto("files")
            .values({ ...file, ...wrappedKey, expiresAt, missingPartCount: 0, orgId })
            .execute();
        const linkedParts = await transaction
            .updateTable("fileParts")
            .set({ fileId: file.id })
            .where("id", "=", sql<string>`any(${partIds})`)
            .returning("id")
            .execute();
        if (linkedParts.length < partIds.length) {
            throw new Error(
                `The clean-up deleted parts of file id ${file.id} before it was complete`,
            );
        }
    });
    return file;
}
