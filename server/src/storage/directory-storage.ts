import type { ObjectStorage } from "./object-storage.ts";

import { createReadStream } from "node:fs";
import { mkdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";

export function createDirectoryStorage(rootDirectory: string): ObjectStorage {
    return {
        async writeObject(key, content) {
            const objectPath = path.join(rootDirectory, key);
            await mkdir(path.dirname(objectPath), { mode: 0o700, recursive: true });
            await writeFile(objectPath, content, { flush: true, mode: 0o600 });
        },
        readObject: (key, range) => createReadStream(path.join(rootDirectory, key), range),
        deleteObject: (key) => rm(path.join(rootDirectory, key), { force: true }),
    };
}
