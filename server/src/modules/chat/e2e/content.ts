import type { Database } from "../../../database/database.ts";
import type { GroupVersion } from "../../mls/index.ts";
import type { ChannelRow } from "../channels/repository.ts";

import { sql } from "kysely";

import { ApiError } from "../../../api/api-error.ts";
import { decodeMessage, readGroupVersion } from "../../mls/index.ts";

/** Reads the unencrypted header of an MLS application message. */
export function readCiphertextVersion(ciphertext: string | undefined): GroupVersion | undefined {
    if (ciphertext === undefined) {
        return undefined;
    }
    const { privateMessage } = decodeMessage("mls_private_message", ciphertext);
    if (privateMessage.contentType !== "application") {
        throw new ApiError("invalid_request", `ciphertext holds a ${privateMessage.contentType}`);
    }
    return readGroupVersion(privateMessage);
}

export function assertEncryptionMatches(channel: ChannelRow, isEncrypted: boolean): void {
    if (channel.e2e !== isEncrypted) {
        throw new ApiError("encryption_mismatch", `channelId ${channel.id} has e2e ${channel.e2e}`);
    }
}

/** The check that the statement of a send makes. The channel must be locked. */
export async function assertContentAccepted(
    database: Database,
    channelId: string,
    ciphertext: string | undefined,
): Promise<void> {
    const version = readCiphertextVersion(ciphertext);
    const refusal = sql<"encryption_mismatch" | "stale_epoch" | null>`
        get_content_refusal(channels, ${version?.mlsGroupId ?? null}, ${version?.epoch ?? null})`;
    const { code } = await database
        .selectFrom("channels")
        .select(refusal.as("code"))
        .where("id", "=", channelId)
        .executeTakeFirstOrThrow();
    if (code !== null) {
        throw new ApiError(code, `channelId ${channelId} does not accept the content`);
    }
}
