export { openFile } from "./download.ts";
export { createFilesModule } from "./module.ts";
export { authorizeFiles } from "./policy.ts";
export { removeFileReferences, setFileReferences } from "./references.ts";
export {
    type FileInfo,
    fileInfoSchema,
    fileNameSchema,
    MAX_FILE_BYTES,
    MAX_FILE_NAME_LENGTH,
} from "./schemas.ts";
export { storeFile } from "./store-file.ts";
