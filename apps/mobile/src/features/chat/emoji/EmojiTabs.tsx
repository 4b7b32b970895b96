import type { ReactNode } from "react";

import { EMOJI_CATEGORIES, type EmojiCategory } from "@kontor/client/emoji";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Icon, type IconName } from "../../../components";

export type EmojiTab = "recent" | EmojiCategory;

const TABS: EmojiTab[] = ["recent", ...EMOJI_CATEGORIES];

const tabIcons: Record<EmojiTab, IconName> = {
    activities: "football-outline",
    flags: "flag-outline",
    food: "cafe-outline",
    nature: "leaf-outline",
    objects: "bulb-outline",
    people: "hand-left-outline",
    recent: "time-outline",
    smileys: "happy-outline",
    symbols: "shapes-outline",
    travel: "car-outline",
};

interface EmojiTabsProps {
    onChange: (tab: EmojiTab) => void;
    value: EmojiTab;
}

export function EmojiTabs({ onChange, value }: EmojiTabsProps): ReactNode {
    const { t } = useTranslation("chat");
    return (
        <View className="border-b border-border" role="tablist">
            <ScrollView
                contentContainerClassName="px-3"
                horizontal
                keyboardShouldPersistTaps="handled"
                showsHorizontalScrollIndicator={false}
            >
                {TABS.map((tab) => (
                    <Pressable
                        aria-label={t(`emoji.category.${tab}`)}
                        aria-selected={tab === value}
                        className={twMerge(
                            "h-11 w-11 items-center justify-center border-b-2 border-transparent active:opacity-60",
                            tab === value && "border-accent-text",
                        )}
                        key={tab}
                        onPress={() => onChange(tab)}
                        role="tab"
                    >
                        <Icon name={tabIcons[tab]} tone={tab === value ? "accent" : "muted"} />
                    </Pressable>
                ))}
            </ScrollView>
        </View>
    );
}
