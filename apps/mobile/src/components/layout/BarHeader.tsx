import type { ReactNode } from "react";

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { IconButton } from "../IconButton";
import { Text } from "../Text";

const backIcons = { back: "chevron-back", close: "close", minimise: "chevron-down" } as const;

interface BarHeaderProps {
    actions?: ReactNode;
    backKind?: keyof typeof backIcons;
    /** Defaults to `navigation.goBack()`. */
    onBack?: () => void;
    /** A shortcut for one of `actions`, which remains the control for screen readers. */
    onTitlePress?: () => void;
    subtitle?: string;
    title?: string;
    /** Follows the title on its line, such as a lock icon. */
    titleAccessory?: ReactNode;
}

export function BarHeader({
    actions,
    backKind = "back",
    onBack,
    onTitlePress,
    subtitle,
    title,
    titleAccessory,
}: BarHeaderProps): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <View className="min-h-14 flex-row items-center border-b border-border px-1 py-1">
            <IconButton
                icon={backIcons[backKind]}
                iconSize={24}
                label={t(backKind)}
                onPress={
                    onBack ??
                    (() => {
                        navigation.goBack();
                    })
                }
            />
            <Pressable
                accessible={false}
                className={twMerge(
                    "flex-1 justify-center self-stretch pr-1",
                    onTitlePress && "active:opacity-60",
                )}
                onPress={onTitlePress}
                tabIndex={-1}
            >
                <View className="flex-row items-center gap-1.5">
                    {Boolean(title) && (
                        <Text
                            className="shrink"
                            maxFontSizeMultiplier={1.5}
                            // A form's submit button leaves little room for a long translation.
                            numberOfLines={backKind === "close" ? 2 : 1}
                            role="heading"
                            variant="barTitle"
                        >
                            {title}
                        </Text>
                    )}
                    {titleAccessory}
                </View>
                {Boolean(subtitle) && (
                    <Text maxFontSizeMultiplier={1.5} numberOfLines={1} variant="metadata">
                        {subtitle}
                    </Text>
                )}
            </Pressable>
            {actions}
        </View>
    );
}
