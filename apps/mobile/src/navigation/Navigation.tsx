import type { NavigationContainerRef, ParamListBase, Theme } from "@react-navigation/native";

import { useSessionState } from "@kontor/client/session";
import { createStaticNavigation, DefaultTheme } from "@react-navigation/native";
import { type ReactNode, useMemo, useRef } from "react";

import { useTheme } from "../theme";
import { rootStack } from "./root-stack";
import { useDeferredLink } from "./use-deferred-link";

const StaticNavigation = createStaticNavigation(rootStack);

export function Navigation(): ReactNode {
    const { colors, scheme } = useTheme();
    const isSignedIn = useSessionState().status === "signed-in";
    const navigationRef = useRef<NavigationContainerRef<ParamListBase>>(null);
    const { replayLink, resolvePath } = useDeferredLink(navigationRef, isSignedIn);
    // A screen opened by a deep link at launch gets this route below it, as the target of Back.
    const initialRouteName = isSignedIn ? "Tabs" : "SignIn";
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
            linking={{
                config: { initialRouteName },
                enabled: true,
                getStateFromPath: resolvePath,
                prefixes: ["kontor://"],
            }}
            onStateChange={replayLink}
            ref={navigationRef}
            theme={theme}
        />
    );
}
