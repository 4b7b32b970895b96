import type { ObjectStorage } from "./object-storage.ts";

import { createReadStream } from "node:fs";
import { mkdir, open, rm } from "node:fs/promises";
import path from "node:path";

import { pipeAndRelease } from "./release-buffers.ts";

/** Several segments share one system call. */
const STREAM_OPTIONS = { highWaterMark: 512 * 1024 };

export function createDirectoryStorage(rootDirectory: string): ObjectStorage {
    return {
        async writeObject(key, content) {
            const objectPath = path.join(rootDirectory, key);
            await mkdir(path.dirname(objectPath), { mode: 0o700, recursive: true });
            const file = await open(objectPath, "w", 0o600);
            try {
                await pipeAndRelease(
                    content,
                    file.createWriteStream({ ...STREAM_OPTIONS, flush: true }),
                );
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
