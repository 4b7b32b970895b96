import type { ClientErrorCode, FileInfo } from "../api";
import type { TransferState } from "./transfers";

import { skipToken, useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { getErrorCode } from "../api";
import { useSession } from "../session";
import { LOCAL_FILE_RESOURCE } from "./local-files";

interface LocalFileState {
    errorCode: ClientErrorCode | null;
    /** Of the download, from 0 to 1. */
    progress: number;
    retry: () => void;
    uri: string | null;
}

/** The state of the file's upload, from its first attempt until it completes. */
export function useTransfer(fileId: string): TransferState | undefined {
    return useStore(useSession().services.files.uploadStore, (states) => states[fileId]);
}

/** Provides a local copy of `file`. A download pauses when the last component that needs it unmounts. */
export function useLocalFile(file: FileInfo | null): LocalFileState {
    const { files } = useSession().services;
    const progress = useStore(files.downloadStore, (states) =>
        file ? (states[file.id]?.transferredBytes ?? 0) / Math.max(file.sizeBytes, 1) : 0,
    );
    const { data, error, isFetching, refetch } = useQuery({
        queryKey: [LOCAL_FILE_RESOURCE, file?.id, file?.name],
        queryFn: file ? ({ signal }) => files.downloadFile(file, signal) : skipToken,
        gcTime: 0,
        retry: false,
    });
    return {
        errorCode: error && !isFetching ? getErrorCode(error) : null,
        progress: data === undefined ? Math.min(progress, 1) : 1,
        retry: () => void refetch(),
        uri: data ?? null,
    };
}
