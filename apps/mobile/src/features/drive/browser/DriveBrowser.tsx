import { getErrorCode } from "@kontor/client/api";
import { type DriveLocation, useDriveItem, useDriveItems } from "@kontor/client/drive";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
    FilterChips,
    IconButton,
    OfflineBanner,
    Screen,
    SearchField,
    SelectionHeader,
    TitleHeader,
    useSelection,
} from "../../../components";
import { usePreferences } from "../../../preferences";
import { AddSheet } from "./AddSheet";
import { Breadcrumbs } from "./Breadcrumbs";
import { LocationList } from "./LocationList";
import { useOpenLocation } from "./locations";
import { SearchResults } from "./SearchResults";
import { SelectionActions } from "./SelectionActions";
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
    const contents = useDriveItems(location, usePreferences().driveSort);
    const selection = useSelection(contents.data?.filter(({ canMove }) => canMove));

    function changeLocation(nextLocation: DriveLocation): void {
        selection.clear();
        openLocation(nextLocation);
    }

    function changeSearchText(text: string): void {
        selection.clear();
        setSearchText(text);
    }

    return (
        <Screen>
            {selection.items ? (
                // As tall as `TitleHeader`, so that the rows do not move.
                <View className="min-h-16">
                    <SelectionHeader
                        actions={
                            <>
                                <IconButton {...selection.selectAllAction} />
                                <SelectionActions
                                    items={selection.items}
                                    onDone={selection.clear}
                                />
                            </>
                        }
                        count={selection.items.length}
                        onClear={selection.clear}
                    />
                </View>
            ) : (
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
            )}
            <OfflineBanner />
            <SearchField
                className="px-4 pt-2"
                onChangeText={changeSearchText}
                placeholder={t("search")}
                value={searchText}
            />
            {query === "" ? (
                <>
                    <FilterChips
                        onChange={(nextView) => changeLocation({ folderId: null, view: nextView })}
                        options={VIEWS.map((value) => ({ label: t(`view.${value}`), value }))}
                        value={view}
                    />
                    <Breadcrumbs location={location} onOpen={changeLocation} />
                    <LocationList
                        key={view}
                        location={location}
                        onAdd={canAdd ? () => setIsAdding(true) : undefined}
                        query={contents}
                        selection={selection}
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
