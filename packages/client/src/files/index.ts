export {
    deleteEncryptedCopies,
    encryptedCopyMigrations,
    registerEncryptedCopy,
} from "./encrypted-copies";
export { type FileKind, getFileKind } from "./file-kind";
export { getFileExtension } from "./file-name";
export { deleteCachedFiles } from "./local-files";
export { PARALLEL_PART_COUNT } from "./parallel-parts";
export { createFileService, type FileService } from "./service";
export { useLocalFile, useTransfer } from "./use-files";
