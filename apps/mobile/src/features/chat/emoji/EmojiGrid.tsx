import type { Emoji } from "@kontor/client/emoji";
import type { ReactNode, Ref } from "react";

import type { EmojiTab } from "./EmojiTabs";

import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { EmptyState, SectionLabel, Span, useBottomInset } from "../../../components";

/** The most columns that are 44 pt wide on a screen of 320 pt. */
const COLUMN_COUNT = 7;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 50 };

export interface GridRow {
    emoji: Emoji[];
    startsSection: boolean;
    /** Undefined for search results. */
    tab?: EmojiTab;
}

interface EmojiGridProps {
    onSelect: (character: string) => void;
    onVisibleTabChange: (tab: EmojiTab) => void;
    ref: Ref<FlashListRef<GridRow>>;
    rows: GridRow[];
}

export function createGridRows(emoji: Emoji[], tab?: EmojiTab): GridRow[] {
    return Array.from({ length: Math.ceil(emoji.length / COLUMN_COUNT) }, (_, rowIndex) => ({
        emoji: emoji.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
        startsSection: rowIndex === 0,
        tab,
    }));
}

export function EmojiGrid({ onSelect, onVisibleTabChange, ref, rows }: EmojiGridProps): ReactNode {
    const { t } = useTranslation("chat");
    const bottomInset = useBottomInset();
    return (
        <FlashList
            contentContainerStyle={{ paddingBottom: bottomInset }}
            data={rows}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={
                <EmptyState
                    icon="search-outline"
                    message={t("emoji.noResultsHint")}
                    title={t("emoji.noResults")}
                />
            }
            onViewableItemsChanged={({ viewableItems: [first] }) => {
                if (first?.item.tab) onVisibleTabChange(first.item.tab);
            }}
            ref={ref}
            renderItem={({ item }) => <EmojiRow onSelect={onSelect} row={item} />}
            viewabilityConfig={VIEWABILITY_CONFIG}
        />
    );
}

function EmojiRow({
    onSelect,
    row,
}: Pick<EmojiGridProps, "onSelect"> & { row: GridRow }): ReactNode {
    const { t } = useTranslation("chat");
    return (
        <>
            {row.startsSection && row.tab && (
                <SectionLabel className="px-4 pb-1" label={t(`emoji.category.${row.tab}`)} />
            )}
            <View className="flex-row px-1.5">
                {row.emoji.map(({ character, label }, columnIndex) => (
                    <Pressable
                        aria-label={label}
                        className="h-[52px] flex-1 items-center justify-center rounded-row active:bg-border"
                        key={columnIndex}
                        onPress={() => onSelect(character)}
                        role="button"
                    >
                        <Span allowFontScaling={false} className="text-[28px]" tone="primary">
                            {character}
                        </Span>
                    </Pressable>
                ))}
                <View style={{ flex: COLUMN_COUNT - row.emoji.length }} />
            </View>
        </>
    );
}
