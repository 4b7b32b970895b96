import type { ReactNode } from "react";

import { View } from "react-native";

import { Text } from "../../../components";

/** The name in a tile's corner. `children` are the icons before it. */
export function TileLabel({ children, label }: { children: ReactNode; label: string }): ReactNode {
    return (
        <View className="absolute inset-x-2 bottom-2 flex-row">
            <View className="shrink flex-row items-center gap-1 rounded-input bg-background/80 px-2 py-1">
                {children}
                <Text
                    className="shrink font-medium"
                    ellipsizeMode="middle"
                    maxFontSizeMultiplier={1.4}
                    numberOfLines={1}
                    tone="primary"
                    variant="metadata"
                >
                    {label}
                </Text>
            </View>
        </View>
    );
}
