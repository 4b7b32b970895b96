import type { ReactNode } from "react";

import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";

import { Screen } from "../../components";
import { DarkOverlays, ThemeScope } from "../../theme";

/** A screen that is dark in both themes. */
export function DarkScreen({ children }: { children: ReactNode }): ReactNode {
    const isFocused = useIsFocused();
    return (
        <ThemeScope scheme="dark">
            {isFocused && <StatusBar style="light" />}
            {isFocused && <DarkOverlays />}
            <Screen>{children}</Screen>
        </ThemeScope>
    );
}
