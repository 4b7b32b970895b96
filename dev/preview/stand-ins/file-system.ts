import type { FileEntry, FilePath, FileSystem } from "@kontor/client/platform";

import { clear, createStore, del, get, set, values } from "idb-keyval";

import { getTabId } from "./tab-storage";

interface StoredFile extends FilePath {
    content: Blob;
    modifiedAt: number;
}

/** Keeps each file as a Blob in IndexedDB. Its URI is an object URL. */
export function createFileSystem(): FileSystem {
    const store = createStore(`files:${getTabId()}`, "files");
    const entriesByKey = new Map<string, FileEntry>();

    function describeFile({ content, ...fields }: StoredFile): FileEntry {
        const knownEntry = entriesByKey.get(getKey(fields));
        if (knownEntry?.sizeBytes === content.size) {
            return knownEntry;
        }
        if (knownEntry) {
            URL.revokeObjectURL(knownEntry.uri);
        }
        const entry = { ...fields, sizeBytes: content.size, uri: URL.createObjectURL(content) };
        entriesByKey.set(getKey(fields), entry);
        return entry;
    }

    async function readContent(path: FilePath): Promise<Blob> {
        return (await get<StoredFile>(getKey(path), store))?.content ?? new Blob();
    }

    async function writeContent({ area, id, name }: FilePath, content: Blob): Promise<FileEntry> {
        const file = { area, content, id, modifiedAt: Date.now(), name };
        await set(getKey(file), file, store);
        return describeFile(file);
    }

    return {
        async findFile(path) {
            const file = await get<StoredFile>(getKey(path), store);
            return file ? describeFile(file) : null;
        },
        listFiles: async (area) =>
            (await values<StoredFile>(store))
                .filter((file) => file.area === area)
                .map(describeFile),
        readBytes: async (path, offset, length) =>
            new Uint8Array(
                await (await readContent(path)).slice(offset, offset + length).arrayBuffer(),
            ),
        async appendBytes(path, bytes) {
            await writeContent(path, new Blob([await readContent(path), bytes.slice()]));
        },
        async moveFile(sourceUri, path) {
            const entry = await writeContent(path, await (await fetch(sourceUri)).blob());
            const source = [...entriesByKey.values()].find(({ uri }) => uri === sourceUri);
            if (source) {
                await del(getKey(source), store);
            }
            return entry;
        },
        deleteFile: (path) => del(getKey(path), store),
        computeSha256: (bytes) => crypto.subtle.digest("SHA-256", bytes),
        erase: () => clear(store),
    };
}

function getKey({ area, id, name }: FilePath): string {
    return `${area}/${id}/${name}`;
}
