import type { Logger } from "pino";
import type { z } from "zod";

import { decryptBytes, deriveKey, encryptBytes } from "../../crypto/aes-gcm.ts";

const VERSION_BYTES = 2;

/** Stands for a damaged text. The replacement character needs no translation. */
export const PLACEHOLDER_TEXT = "\uFFFD\uFFFD\uFFFD";

export interface RecordKey {
    key: Buffer;
    version: number;
}

/**
 * Encrypts one org's text. A ciphertext opens only under the `recordId` that it was written for:
 * the row id, followed by the column name when a row has several encrypted columns.
 */
export interface RecordCipher {
    encryptText: (recordId: string, text: string) => Buffer;
    decryptText: (recordId: string, ciphertext: Buffer) => string;
    /** Logs a damaged ciphertext and returns null, so that one row does not fail a whole list. */
    tryDecryptText: (recordId: string, ciphertext: Buffer) => string | null;
    /** `tryDecryptText` with `PLACEHOLDER_TEXT` in place of null. */
    decryptDisplayText: (recordId: string, ciphertext: Buffer) => string;
    /** `tryDecryptText` for a JSON document. */
    tryDecryptJson: <Value>(
        recordId: string,
        ciphertext: Buffer,
        schema: z.ZodType<Value>,
    ) => Value | null;
    /** The blind-index key for new records. */
    currentIndexKey: Buffer;
    /** The blind-index keys of all record key versions. A search must cover each of them. */
    indexKeys: Buffer[];
}

/** `recordKeys` is in ascending version order. The one with `activeVersion` encrypts. */
export function createRecordCipher(
    orgId: string,
    recordKeys: RecordKey[],
    activeVersion: number,
    logger: Logger,
): RecordCipher {
    const keys = recordKeys.map(({ key, version }) => ({
        indexKey: deriveKey(key, "blind-index"),
        textKey: deriveKey(key, "record-text"),
        version,
    }));
    const currentKey = keys.find((key) => key.version === activeVersion);
    if (currentKey === undefined) {
        throw new Error(`Org ${orgId} has no record key with activeVersion ${activeVersion}`);
    }
    const versionPrefix = Buffer.alloc(VERSION_BYTES);
    versionPrefix.writeUInt16BE(currentKey.version);

    function decryptText(recordId: string, ciphertext: Buffer): string {
        const version = ciphertext.readUInt16BE();
        const key = keys.find((candidate) => candidate.version === version);
        if (key === undefined) {
            throw new Error(`Org ${orgId} has no record key with version ${version}`);
        }
        return decryptBytes(key.textKey, ciphertext.subarray(VERSION_BYTES), recordId).toString();
    }

    function tryDecryptText(recordId: string, ciphertext: Buffer): string | null {
        try {
            return decryptText(recordId, ciphertext);
        } catch (error) {
            logger.error({ err: error, orgId, recordId }, "Decrypting a record failed");
            return null;
        }
    }

    return {
        encryptText: (recordId, text) =>
            Buffer.concat([
                versionPrefix,
                encryptBytes(currentKey.textKey, Buffer.from(text), recordId),
            ]),
        decryptText,
        tryDecryptText,
        decryptDisplayText: (recordId, ciphertext) =>
            tryDecryptText(recordId, ciphertext) ?? PLACEHOLDER_TEXT,
        tryDecryptJson(recordId, ciphertext, schema) {
            const json = tryDecryptText(recordId, ciphertext);
            return json === null ? null : schema.parse(JSON.parse(json));
        },
        currentIndexKey: currentKey.indexKey,
        indexKeys: keys.map((key) => key.indexKey),
    };
}
