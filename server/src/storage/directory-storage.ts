import type { ObjectStorage } from "./object-storage.ts";

import { createReadStream, createWriteStream } from "node:fs";
import { mkdir, rm } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";

/** Several segments share one system call. */
const STREAM_OPTIONS = { highWaterMark: 512 * 1024 };

export function createDirectoryStorage(rootDirectory: string): ObjectStorage {
    return {
        async writeObject(key, content) {
            const objectPath = path.join(rootDirectory, key);
            await mkdir(path.dirname(objectPath), { mode: 0o700, recursive: true });
            const options = { ...STREAM_OPTIONS, flush: true, mode: 0o600 };
            try {
                await pipeline(content, createWriteStream(objectPath, options));
            } catch (error) {
                // A partial object would occupy the last free space of a full disk.
                await rm(objectPath, { force: true });
                throw error;
            }
        },
        readObject: (key, range) =>
            createReadStream(path.join(rootDirectory, key), { ...STREAM_OPTIONS, ...range }),
        deleteObject: (key) => rm(path.join(rootDirectory, key), { force: true }),
    };
}
