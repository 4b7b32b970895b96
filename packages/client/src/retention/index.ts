export { findCutoff } from "./policy";
export { createRetentionService } from "./service";
export {
    usePreviewRetentionPolicy,
    useRetentionPolicy,
    useSetRetentionPolicy,
} from "./use-retention";
