import { type BottomTabBarProps, TabBarLayoutCallbackContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { CountBadge, Icon, Text } from "../components";
import { usePlatform } from "../platform";
import { useTabItems } from "./use-tab-items";

export function TabBar({ insets, navigation, state }: BottomTabBarProps): ReactNode {
    const { t } = useTranslation();
    const { haptics } = usePlatform();
    const reportLayout = use(TabBarLayoutCallbackContext);
    const items = useTabItems();
    const selectedName = state.routes[state.index]?.name;

    function selectTab(name: string): void {
        haptics.play("selection");
        // A nested stack pops to its first screen on a `tabPress` of the selected tab.
        const target = state.routes.find((route) => route.name === name)?.key;
        navigation.emit({ canPreventDefault: true, target, type: "tabPress" });
        if (name !== selectedName) {
            navigation.navigate(name);
        }
    }

    return (
        <View
            className="flex-row border-t border-border bg-surface"
            onLayout={(event) => reportLayout?.(event.nativeEvent.layout)}
            role="tablist"
            style={{
                paddingBottom: insets.bottom,
                paddingLeft: insets.left,
                paddingRight: insets.right,
            }}
        >
            {items.map(({ badgeCount = 0, icon, label, name }) => {
                const isSelected = name === selectedName;
                const tone = isSelected ? "accent" : "muted";
                return (
                    <Pressable
                        aria-label={
                            badgeCount > 0 ? t("tabWithBadge", { badgeCount, label }) : label
                        }
                        aria-selected={isSelected}
                        className="min-h-[54px] flex-1 items-center justify-center gap-0.5 pb-1 pt-1.5 active:opacity-60"
                        key={name}
                        onPress={() => {
                            selectTab(name);
                        }}
                        role="tab"
                    >
                        <Icon name={isSelected ? icon : `${icon}-outline`} size={24} tone={tone} />
                        <Text
                            className="text-[11px] font-medium leading-[14px]"
                            maxFontSizeMultiplier={1.2}
                            numberOfLines={1}
                            tone={tone}
                        >
                            {label}
                        </Text>
                        {badgeCount > 0 && (
                            <View className="absolute left-1/2 top-0.5 ml-0.5 rounded-full bg-surface p-0.5">
                                <CountBadge count={badgeCount} />
                            </View>
                        )}
                    </Pressable>
                );
            })}
        </View>
    );
}
