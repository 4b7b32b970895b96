import { getErrorCode } from "@kontor/client/api";
import { type DriveLocation, useDriveItem } from "@kontor/client/drive";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import {
    FilterChips,
    IconButton,
    OfflineBanner,
    Screen,
    SearchField,
    TitleHeader,
} from "../../../components";
import { AddSheet } from "./AddSheet";
import { Breadcrumbs } from "./Breadcrumbs";
import { LocationList } from "./LocationList";
import { useOpenLocation } from "./locations";
import { SearchResults } from "./SearchResults";
import { SortButton } from "./SortButton";

const VIEWS = ["mine", "shared", "recent", "trash"] as const;

export function DriveBrowser({ location }: { location: DriveLocation }): ReactNode {
    const { t } = useTranslation(["drive", "common"]);
    const openLocation = useOpenLocation();
    const [searchText, setSearchText] = useState("");
    const [isAdding, setIsAdding] = useState(false);
    const { folderId, view } = location;
    const { data: details, error } = useDriveItem(folderId);
    const folder = details?.item;
    const canAdd = getErrorCode(error) !== "not_found" && (folder?.canEdit ?? true);
    const query = searchText.trim();
    const isSortable = query === "" && (folderId !== null || view === "mine");

    return (
        <Screen>
            <TitleHeader
                actions={
                    <>
                        {isSortable && <SortButton />}
                        {canAdd && (
                            <IconButton
                                icon="add"
                                label={t("common:add")}
                                onPress={() => setIsAdding(true)}
                                variant="accent"
                            />
                        )}
                    </>
                }
                title={t("title")}
            />
            <OfflineBanner />
            <SearchField
                className="px-4 pt-2"
                onChangeText={setSearchText}
                placeholder={t("search")}
                value={searchText}
            />
            {query === "" ? (
                <>
                    <FilterChips
                        onChange={(nextView) => openLocation({ folderId: null, view: nextView })}
                        options={VIEWS.map((value) => ({ label: t(`view.${value}`), value }))}
                        value={view}
                    />
                    <Breadcrumbs location={location} onOpen={openLocation} />
                    <LocationList
                        key={view}
                        location={location}
                        onAdd={canAdd ? () => setIsAdding(true) : undefined}
                    />
                </>
            ) : (
                <SearchResults query={query} />
            )}
            <AddSheet
                isOpen={isAdding}
                onAdd={() => {
                    setSearchText("");
                    if (folderId === null) openLocation({ folderId, view: "mine" });
                }}
                onClose={() => setIsAdding(false)}
                parentId={folderId}
                title={t("addTo", { name: folder?.name ?? t("view.mine") })}
            />
        </Screen>
    );
}
