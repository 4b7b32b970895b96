import { TabBarLayoutContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, use } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The root of every screen. It applies each safe-area inset except the bottom one. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
    const { left, right, top } = useSafeAreaInsets();
    return (
        <View
            className="flex-1 bg-background"
            style={{ paddingLeft: left, paddingRight: right, paddingTop: top }}
        >
            {children}
        </View>
    );
}

/** The bottom safe-area inset, or 0 on a screen whose tab bar already covers it. */
export function useBottomInset(): number {
    const { bottom } = useSafeAreaInsets();
    return use(TabBarLayoutContext) === undefined ? bottom : 0;
}
