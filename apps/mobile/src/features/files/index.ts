export { AttachmentCard } from "./AttachmentCard";
export { FileIcon } from "./FileIcon";
export { FileSourceSheet } from "./FileSourceSheet";
export { UploadProgress } from "./UploadProgress";
export { useCameraDeniedToast } from "./use-camera-denied-toast";
export { useProcessFiles } from "./use-process-files";
