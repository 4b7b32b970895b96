import type { FlashListRef } from "@shopify/flash-list";

import { EMOJI_CATEGORIES, listEmoji, searchEmoji, useRecentEmoji } from "@kontor/client/emoji";
import { type ReactNode, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { SearchField } from "../../../components";
import { createGridRows, EmojiGrid, type GridRow } from "./EmojiGrid";
import { type EmojiTab, EmojiTabs } from "./EmojiTabs";

export function EmojiPicker({ onSelect }: { onSelect: (character: string) => void }): ReactNode {
    const { i18n, t } = useTranslation("chat");
    const gridRef = useRef<FlashListRef<GridRow>>(null);
    const [searchText, setSearchText] = useState("");
    const [activeTab, setActiveTab] = useState<EmojiTab>("recent");
    const catalog = useMemo(() => listEmoji(i18n.resolvedLanguage), [i18n.resolvedLanguage]);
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
