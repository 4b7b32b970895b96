import type { ReactNode } from "react";

import { type DriveItem, getErrorCode } from "@kontor/client/api";
import {
    type DriveLocation,
    type DriveUpload,
    type useDriveItems,
    useDriveUploads,
} from "@kontor/client/drive";
import { useSession } from "@kontor/client/session";
import { useTranslation } from "react-i18next";

import { EmptyState, List, type Selection } from "../../../components";
import { UploadRow } from "../items/UploadRow";
import { useItemRows } from "../items/use-item-rows";
import { EmptyLocation } from "./EmptyLocation";
import { useOpenLocation } from "./locations";
import { TrashNotice } from "./TrashNotice";

interface LocationListProps {
    location: DriveLocation;
    onAdd?: () => void;
    query: ReturnType<typeof useDriveItems>;
    selection: Selection<DriveItem>;
}

export function LocationList({ location, onAdd, query, selection }: LocationListProps): ReactNode {
    const { folderId, view } = location;
    const { drive } = useSession().services;
    const { menu, renderItem } = useItemRows(selection);
    // The top level lists every upload, including those whose folder no longer exists.
    const uploads = useDriveUploads().filter(({ payload }) =>
        folderId === null ? view !== "trash" : payload.parentId === folderId,
    );

    if (getErrorCode(query.error) === "not_found") {
        return <MissingFolder view={view} />;
    }
    return (
        <>
            <List
                empty={<EmptyLocation location={location} onAdd={onAdd} />}
                getItemType={(row) => ("payload" in row ? "upload" : "item")}
                getKey={(row) => row.id}
                header={
                    view === "trash" && query.data?.length ? (
                        <TrashNotice onEmpty={drive.emptyTrash} />
                    ) : undefined
                }
                items={uploads.length > 0 ? insertUploads(query.data ?? [], uploads) : query.data}
                query={query}
                renderItem={(row) =>
                    "payload" in row ? <UploadRow upload={row} /> : renderItem(row)
                }
            />
            {menu}
        </>
    );
}

function MissingFolder({ view }: Pick<DriveLocation, "view">): ReactNode {
    const { t } = useTranslation("drive");
    const openLocation = useOpenLocation();
    return (
        <EmptyState
            action={{
                label: t("missing.action"),
                onPress: () => openLocation({ folderId: null, view }),
            }}
            icon="folder-outline"
            message={t("missing.message")}
            title={t("missing.title")}
        />
    );
}

/** Uploads come first, so that they are in view. A finished one has become the item with its id. */
function insertUploads(items: DriveItem[], uploads: DriveUpload[]): (DriveItem | DriveUpload)[] {
    const itemIds = new Set(items.map((item) => item.id));
    return [...uploads.filter((upload) => !itemIds.has(upload.id)), ...items];
}
