import type { UseQueryResult } from "@tanstack/react-query";

import type { DriveItem, DriveItemDetails, DriveShare, ListDriveFolderParams } from "../api";
import type { PagedList } from "../session";
import type { DriveUpload } from "./service";

import { skipToken, useQuery } from "@tanstack/react-query";

import { listOutboxEntries } from "../outbox";
import { useLocalQuery, usePagedList, useSession } from "../session";
import { DRIVE_RESOURCE, UPLOAD_QUEUE_KEY } from "./service";

const PARAMETERS_BY_SORT = {
    nameAscending: { sort: "name", direction: "asc" },
    nameDescending: { sort: "name", direction: "desc" },
    newest: { sort: "modified", direction: "desc" },
    oldest: { sort: "modified", direction: "asc" },
    largest: { sort: "size", direction: "desc" },
    smallest: { sort: "size", direction: "asc" },
} as const satisfies Record<string, ListDriveFolderParams>;

export type DriveSort = keyof typeof PARAMETERS_BY_SORT;
export type DriveView = "mine" | "recent" | "shared" | "trash";

/** A folder, or with `folderId: null` the top level of `view`. */
export interface DriveLocation {
    folderId: string | null;
    view: DriveView;
}

/** `sort` applies to folders and to "mine". The other views are newest first. */
export function useDriveItems(
    { folderId, view }: DriveLocation,
    sort: DriveSort,
): PagedList<DriveItem> {
    const { api } = useSession();
    const isFolder = folderId !== null || view === "mine";
    return usePagedList({
        queryKey: [DRIVE_RESOURCE, ...(isFolder ? ["folder", folderId, sort] : [view])],
        fetchPage: (cursor) =>
            isFolder
                ? api.listDriveFolder({
                      ...PARAMETERS_BY_SORT[sort],
                      cursor,
                      folderId: folderId ?? undefined,
                  })
                : api.listDriveView(view, { cursor }),
    });
}

export function useDriveSearch(query: string): PagedList<DriveItem> {
    const { api } = useSession();
    return usePagedList({
        queryKey: [DRIVE_RESOURCE, "search", query],
        fetchPage: (cursor) => api.searchDrive({ cursor, query }),
        enabled: query !== "",
        gcTime: 0,
        keepsPreviousItems: true,
    });
}

export function useDriveItem(itemId: string | null): UseQueryResult<DriveItemDetails> {
    const { api } = useSession();
    return useQuery({
        queryKey: [DRIVE_RESOURCE, "item", itemId],
        queryFn: itemId === null ? skipToken : async () => (await api.getDriveItem(itemId)).data,
    });
}

export function useDriveShares(itemId: string): UseQueryResult<DriveShare[]> {
    const { api } = useSession();
    return useQuery({
        queryKey: [DRIVE_RESOURCE, "shares", itemId],
        queryFn: async () => (await api.listDriveShares(itemId)).data.items,
    });
}

/** The queued and failed uploads, oldest first. */
export function useDriveUploads(): DriveUpload[] {
    const { data = [] } = useLocalQuery({
        queryKey: [UPLOAD_QUEUE_KEY],
        tables: ["outbox"],
        query: (database) => listOutboxEntries(database, { queueKey: UPLOAD_QUEUE_KEY }),
    });
    return data.filter((entry) => entry.kind === "drive.upload");
}
