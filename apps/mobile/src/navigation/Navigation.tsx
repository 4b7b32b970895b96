import { useSessionState } from "@kontor/client/session";
import { createStaticNavigation, DefaultTheme, type Theme } from "@react-navigation/native";
import { type ReactNode, useMemo } from "react";

import { useTheme } from "../theme";
import { rootStack } from "./root-stack";

const StaticNavigation = createStaticNavigation(rootStack);

export function Navigation(): ReactNode {
    const { colors, scheme } = useTheme();
    // A screen opened by a deep link at launch gets this route below it, as the target of Back.
    const initialRouteName = useSessionState().status === "signed-in" ? "Tabs" : "SignIn";
    const theme = useMemo<Theme>(
        () => ({
            colors: {
                background: colors.background,
                border: colors.border,
                card: colors.surface,
                notification: colors.accent,
                primary: colors.accentText,
                text: colors.textPrimary,
            },
            dark: scheme === "dark",
            fonts: DefaultTheme.fonts,
        }),
        [colors, scheme],
    );
    return (
        <StaticNavigation
            linking={{ config: { initialRouteName }, enabled: true, prefixes: ["kontor://"] }}
            theme={theme}
        />
    );
}
