import type { DriveItem, FileInfo } from "@kontor/client/api";
import type { ReactNode } from "react";

import { type DriveLocation, useDriveItems } from "@kontor/client/drive";
import { useTranslation } from "react-i18next";

import { FilterChips, Icon, List } from "../../../components";
import { usePreferences } from "../../../preferences";
import { Breadcrumbs } from "../browser/Breadcrumbs";
import { EmptyLocation } from "../browser/EmptyLocation";
import { ItemRow } from "../items/ItemRow";

interface PickerListProps {
    disabledItemIds?: string[];
    location: DriveLocation;
    onOpen: (location: DriveLocation) => void;
    /** Without it, files are listed but disabled. */
    onPickFile?: (file: FileInfo) => void;
    views: DriveLocation["view"][];
}

export function PickerList({
    disabledItemIds = [],
    location,
    onOpen,
    onPickFile,
    views,
}: PickerListProps): ReactNode {
    const { t } = useTranslation("drive");
    const query = useDriveItems(location, usePreferences().driveSort);

    function renderItem(item: DriveItem): ReactNode {
        const { file, id } = item;
        return file ? (
            <ItemRow isDisabled={!onPickFile} item={item} onPress={() => onPickFile?.(file)} />
        ) : (
            <ItemRow
                isDisabled={disabledItemIds.includes(id)}
                item={item}
                onPress={() => onOpen({ ...location, folderId: id })}
                trailing={<Icon name="chevron-forward" size={16} tone="muted" />}
            />
        );
    }

    return (
        <>
            <FilterChips
                onChange={(view) => onOpen({ folderId: null, view })}
                options={views.map((value) => ({ label: t(`view.${value}`), value }))}
                value={location.view}
            />
            <Breadcrumbs location={location} onOpen={onOpen} />
            <List
                empty={<EmptyLocation location={location} />}
                getKey={(item) => item.id}
                items={query.data}
                key={location.folderId ?? location.view}
                query={query}
                renderItem={renderItem}
            />
        </>
    );
}
