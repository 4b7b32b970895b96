import type { ReactNode } from "react";

import { View } from "react-native";

import { Text } from "../Text";

interface TitleHeaderProps {
    actions?: ReactNode;
    title: string;
}

/** The large title of a tab's first screen. */
export function TitleHeader({ actions, title }: TitleHeaderProps): ReactNode {
    return (
        <View className="mb-1 min-h-[60px] flex-row items-center gap-1 pl-4 pr-3">
            <Text
                className="flex-1"
                maxFontSizeMultiplier={1.4}
                numberOfLines={1}
                role="heading"
                variant="title"
            >
                {title}
            </Text>
            {actions}
        </View>
    );
}
