import type { FileInfo } from "@kontor/client/api";

export type PreviewFailure = "damaged" | "encrypted" | "outOfMemory" | "undecodable" | "unreadable";

export interface PreviewProps {
    file: FileInfo;
    /** Must keep its identity between renders. */
    onFailure: (failure: PreviewFailure) => void;
    /** Of the complete copy on this device. */
    uri: string;
}
