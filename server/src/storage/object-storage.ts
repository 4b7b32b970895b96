/** Both ends are inclusive, as in the HTTP Range header. */
export interface ByteRange {
    end: number;
    start: number;
}

/**
 * Holds ciphertext. An object is written once, and its `key` consists of ids and slashes. In both
 * directions, the receiver of a chunk owns it and may pass it to `releaseBuffer`.
 */
export interface ObjectStorage {
    /** Resolves when the object is durable. A rejection can leave a partial object. */
    writeObject: (key: string, content: AsyncIterable<Buffer>) => Promise<void>;
    readObject: (key: string, range: ByteRange) => AsyncIterable<Uint8Array>;
    /** Succeeds when the object does not exist. */
    deleteObject: (key: string) => Promise<void>;
}
