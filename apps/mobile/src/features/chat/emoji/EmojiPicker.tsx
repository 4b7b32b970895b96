import type { FlashListRef } from "@shopify/flash-list";

import { type Emoji, EMOJI_CATEGORIES, searchEmoji, useRecentEmoji } from "@kontor/client/emoji";
import { type ReactNode, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { QueryFallback, SearchField } from "../../../components";
import { createGridRows, EmojiGrid, type GridRow } from "./EmojiGrid";
import { type EmojiTab, EmojiTabs } from "./EmojiTabs";
import { useEmojiCatalog } from "./use-emoji-catalog";

interface EmojiPickerProps {
    onSelect: (character: string) => void;
}

export function EmojiPicker({ onSelect }: EmojiPickerProps): ReactNode {
    const catalogQuery = useEmojiCatalog();
    return catalogQuery.data ? (
        <CatalogPicker catalog={catalogQuery.data} onSelect={onSelect} />
    ) : (
        <QueryFallback query={catalogQuery} />
    );
}

function CatalogPicker({ catalog, onSelect }: EmojiPickerProps & { catalog: Emoji[] }): ReactNode {
    const { t } = useTranslation("chat");
    const gridRef = useRef<FlashListRef<GridRow>>(null);
    const [searchText, setSearchText] = useState("");
    const [activeTab, setActiveTab] = useState<EmojiTab>("recent");
    const { recentEmoji, recordEmoji } = useRecentEmoji(catalog);
    const categoryRows = useMemo(
        () =>
            EMOJI_CATEGORIES.flatMap((tab) =>
                createGridRows(
                    catalog.filter(({ category }) => category === tab),
                    tab,
                ),
            ),
        [catalog],
    );
    const isSearching = searchText.trim() !== "";
    const rows = isSearching
        ? createGridRows(searchEmoji(catalog, searchText))
        : [...createGridRows(recentEmoji, "recent"), ...categoryRows];

    function scrollToTab(tab: EmojiTab): void {
        setActiveTab(tab);
        void gridRef.current?.scrollToIndex({ index: rows.findIndex((row) => row.tab === tab) });
    }

    return (
        <>
            <SearchField
                className="px-4 pb-1"
                onChangeText={setSearchText}
                placeholder={t("emoji.search")}
                value={searchText}
            />
            {!isSearching && <EmojiTabs onChange={scrollToTab} value={activeTab} />}
            <EmojiGrid
                key={searchText}
                onSelect={(character) => {
                    recordEmoji(character);
                    onSelect(character);
                }}
                onVisibleTabChange={setActiveTab}
                ref={gridRef}
                rows={rows}
            />
        </>
    );
}
