import type {
    DeviceFile,
    FileEntry,
    FilePath,
    FileSystem,
    ImageEncoder,
} from "@kontor/client/platform";

import { randomUUID, webcrypto } from "node:crypto";

export interface FakeFileSystem extends FileSystem {
    /** Creates a file as a picker would. */
    createDeviceFile: (name: string, content: string | Uint8Array, mimeType?: string) => DeviceFile;
    readUri: (uri: string) => Buffer;
}

export function createFakeFileSystem(): FakeFileSystem {
    const contentsByUri = new Map<string, Buffer>();
    const entriesByUri = new Map<string, FileEntry>();

    function readUri(uri: string): Buffer {
        const content = contentsByUri.get(uri);
        if (!content) throw new Error(`No file has uri ${uri}`);
        return content;
    }

    function writeFile(path: FilePath, content: Buffer): FileEntry {
        const entry = {
            ...path,
            modifiedAt: Date.now(),
            sizeBytes: content.length,
            uri: getUri(path),
        };
        contentsByUri.set(entry.uri, content);
        entriesByUri.set(entry.uri, entry);
        return entry;
    }

    function deleteUris(uris: string[]): Promise<void> {
        for (const uri of uris) {
            contentsByUri.delete(uri);
            entriesByUri.delete(uri);
        }
        return Promise.resolve();
    }

    return {
        readUri,
        createDeviceFile(name, content, mimeType = "application/octet-stream") {
            const uri = `file:///picker/${randomUUID()}`;
            contentsByUri.set(uri, Buffer.from(content));
            return { mimeType, name, uri };
        },
        findFile: (path) => Promise.resolve(entriesByUri.get(getUri(path)) ?? null),
        listFiles: (area) =>
            Promise.resolve([...entriesByUri.values()].filter((entry) => entry.area === area)),
        readBytes: (path, offset, length) =>
            Promise.resolve(
                new Uint8Array(readUri(getUri(path)).subarray(offset, offset + length)),
            ),
        appendBytes(path, bytes) {
            writeFile(
                path,
                Buffer.concat([contentsByUri.get(getUri(path)) ?? Buffer.alloc(0), bytes]),
            );
            return Promise.resolve();
        },
        async moveFile(sourceUri, path) {
            const content = readUri(sourceUri);
            await deleteUris([sourceUri]);
            return writeFile(path, content);
        },
        deleteFile: (path) => deleteUris([getUri(path)]),
        computeSha256: (bytes) => webcrypto.subtle.digest("SHA-256", bytes),
        erase: () => deleteUris([...contentsByUri.keys()]),
    };
}

/** Writes a file whose text names the requested encoding. */
export function createFakeImageEncoder(fileSystem: FakeFileSystem): ImageEncoder {
    return {
        encodeImage(_uri, { format, maxEdge }) {
            const { uri } = fileSystem.createDeviceFile("image", `${format} ${maxEdge}`);
            return Promise.resolve({ height: maxEdge / 2, uri, width: maxEdge });
        },
    };
}

function getUri({ area, id, name }: FilePath): string {
    return `file:///${area}/${id}/${encodeURIComponent(name)}`;
}
