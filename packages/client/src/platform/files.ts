/** The operating system can empty `cache` at any time. It keeps `outbox`. */
export type FileArea = "cache" | "outbox";

/** The file `<area>/<id>/<name>` in app storage. `id` and `name` are valid path segments. */
export interface FilePath {
    area: FileArea;
    id: string;
    name: string;
}

export interface FileEntry extends FilePath {
    /** Epoch milliseconds. */
    modifiedAt: number;
    sizeBytes: number;
    uri: string;
}

/** A file on this device, as pickers and other apps exchange it. */
export interface DeviceFile {
    mimeType: string;
    name: string;
    uri: string;
}

export interface FileSystem {
    findFile(path: FilePath): Promise<FileEntry | null>;
    listFiles(area: FileArea): Promise<FileEntry[]>;
    /** The result is shorter than `length` at the end of the file, and spans its whole buffer. */
    readBytes(path: FilePath, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
    /** Creates the file if it does not exist. */
    appendBytes(path: FilePath, bytes: Uint8Array): Promise<void>;
    moveFile(sourceUri: string, path: FilePath): Promise<FileEntry>;
    deleteFile(path: FilePath): Promise<void>;
    computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer>;
    /** Deletes both areas, and the copies that pickers left. */
    erase(): Promise<void>;
}

/** Native AES-256-GCM. A sealed segment is a random 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface FileCipher {
    encryptSegment(
        key: Uint8Array,
        plaintext: Uint8Array,
        additionalData: Uint8Array,
    ): Promise<Uint8Array>;
    decryptSegment(
        key: Uint8Array,
        sealedSegment: Uint8Array,
        additionalData: Uint8Array,
    ): Promise<Uint8Array>;
}

export interface ImageEncoder {
    /** Writes an upright copy without metadata, scaled down to at most `maxEdge` pixels a side. */
    encodeImage(
        uri: string,
        options: { format: "jpeg" | "png"; maxEdge: number },
    ): Promise<{ height: number; uri: string; width: number }>;
}

/** Each function resolves an empty list when the member cancels. */
export interface FilePicker {
    pickDocuments(options: { isMultiple: boolean }): Promise<DeviceFile[]>;
    pickPhotos(options: { isMultiple: boolean }): Promise<DeviceFile[]>;
    /** One still image, which the member crops. */
    pickSquarePhoto(source: "camera" | "library"): Promise<"denied" | DeviceFile[]>;
    takePhoto(): Promise<"denied" | DeviceFile[]>;
}

export interface FileOpener {
    /** Opens the system's "open with" chooser. */
    openWith: (file: DeviceFile) => Promise<void>;
}
