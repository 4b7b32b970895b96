import type { FileArea, FileEntry, FilePath, FileSystem } from "@kontor/client/platform";

import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import { Directory, File, FileMode, Paths } from "expo-file-system";

import { deleteDirectory, deleteTemporaryFiles } from "./temporary-files";

export const fileSystem: FileSystem = {
    findFile: (path) => Promise.resolve(getFile(path).exists ? describeFile(path) : null),
    listFiles(area) {
        const areaDirectory = getAreaDirectory(area);
        const entries = (areaDirectory.exists ? areaDirectory.list() : [])
            .filter((child) => child instanceof Directory)
            .flatMap((directory) =>
                directory
                    .list()
                    .map(({ name }) => describeFile({ area, id: directory.name, name })),
            );
        return Promise.resolve(entries);
    },
    readBytes(path, offset, length) {
        const handle = getFile(path).open(FileMode.ReadOnly);
        try {
            handle.offset = offset;
            return Promise.resolve(handle.readBytes(length));
        } finally {
            handle.close();
        }
    },
    appendBytes(path, bytes) {
        const file = getFile(path);
        if (!file.exists) {
            file.create({ intermediates: true });
        }
        file.write(bytes, { append: true });
        return Promise.resolve();
    },
    async moveFile(sourceUri, path) {
        const source = new File(sourceUri);
        const sourceDirectory = source.parentDirectory;
        const target = getFile(path);
        target.parentDirectory.create({ idempotent: true, intermediates: true });
        await source.move(target, { overwrite: true });
        deleteIfEmpty(sourceDirectory);
        return describeFile(path);
    },
    deleteFile(path) {
        const file = getFile(path);
        file.delete();
        deleteIfEmpty(file.parentDirectory);
        return Promise.resolve();
    },
    computeSha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
    erase() {
        deleteDirectory(getAreaDirectory("cache"));
        deleteDirectory(getAreaDirectory("outbox"));
        deleteTemporaryFiles();
        return Promise.resolve();
    },
};

function getAreaDirectory(area: FileArea): Directory {
    return new Directory(area === "cache" ? Paths.cache : Paths.document, "files");
}

/** Expo's own encoding of path segments omits `[`, `]` and `|`, which java.net.URI rejects. */
function getFile({ area, id, name }: FilePath): File {
    return new File([getAreaDirectory(area).uri, ...[id, name].map(encodeURIComponent)].join("/"));
}

function describeFile(path: FilePath): FileEntry {
    const { lastModified, size, uri } = getFile(path);
    return { ...path, modifiedAt: lastModified ?? 0, sizeBytes: size, uri };
}

function deleteIfEmpty(directory: Directory): void {
    if (directory.list().length === 0) {
        directory.delete();
    }
}
