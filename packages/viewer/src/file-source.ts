import { Mutex } from "async-mutex";
import { toByteArray } from "base64-js";

import { receiveMessage, sendMessage } from "./bridge";

export interface FileSource {
    /** Reads the whole file by default. */
    readBytes: (start?: number, end?: number) => Promise<Uint8Array<ArrayBuffer>>;
    sizeBytes: number;
}

/** Reads the open file through the app, with one chunk in transit at a time. */
export function createFileSource(sizeBytes: number): FileSource {
    const mutex = new Mutex();
    return {
        readBytes: (start = 0, end = sizeBytes) =>
            mutex.runExclusive(() => readRange(start, Math.min(end, sizeBytes))),
        sizeBytes,
    };
}

async function readRange(start: number, end: number): Promise<Uint8Array<ArrayBuffer>> {
    const bytes = new Uint8Array(end - start);
    let offset = start;
    while (offset < end) {
        sendMessage({ type: "read", offset, length: end - offset });
        const chunk = toByteArray((await receiveMessage("chunk")).base64);
        if (chunk.length === 0) throw new Error(`The file ends at offset ${offset}, before ${end}`);
        bytes.set(chunk, offset - start);
        offset += chunk.length;
    }
    return bytes;
}
