export { deleteExpiredTrash } from "./retention";
export { createDriveService, type DriveUpload } from "./service";
export {
    type DriveLocation,
    type DriveSort,
    type DriveView,
    useDriveItem,
    useDriveItems,
    useDriveSearch,
    useDriveShares,
    useDriveUploads,
} from "./use-drive";
