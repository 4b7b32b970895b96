import { decryptBytes, deriveKey, encryptBytes } from "../../crypto/aes-gcm.ts";

const VERSION_BYTES = 2;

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

    return {
        encryptText: (recordId, text) =>
            Buffer.concat([
                versionPrefix,
                encryptBytes(currentKey.textKey, Buffer.from(text), recordId),
            ]),
        decryptText(recordId, ciphertext) {
            const version = ciphertext.readUInt16BE();
            const key = keys.find((candidate) => candidate.version === version);
            if (key === undefined) {
                throw new Error(`Org ${orgId} has no record key with version ${version}`);
            }
            return decryptBytes(
                key.textKey,
                ciphertext.subarray(VERSION_BYTES),
                recordId,
            ).toString();
        },
        currentIndexKey: currentKey.indexKey,
        indexKeys: keys.map((key) => key.indexKey),
    };
}
