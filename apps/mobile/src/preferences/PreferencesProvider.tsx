import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useState } from "react";
import { useColorScheme } from "react-native";
import { useStore } from "zustand";

import { I18nProvider, resolveLocale } from "../i18n";
import { usePlatform } from "../platform";
import { ThemeScope, useTheme } from "../theme";
import { PreferencesContext, usePreferences } from "./preferences-context";
import { createPreferencesStore } from "./preferences-store";

/** Loads the stored theme and language, then renders `children` with both applied. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
    const platform = usePlatform();
    const [store] = useState(() => createPreferencesStore(platform));
    const { isLoaded, language, theme } = useStore(store);
    const systemScheme = useColorScheme() === "light" ? "light" : "dark";
    const locale = resolveLocale(language, platform.localization.getLanguageTags());
    if (!isLoaded) {
        return null;
    }
    return (
        <PreferencesContext value={store}>
            <I18nProvider locale={locale}>
                <ThemeScope scheme={theme === "system" ? systemScheme : theme}>
                    <SystemAppearance />
                    {children}
                </ThemeScope>
            </I18nProvider>
        </PreferencesContext>
    );
}

function SystemAppearance(): ReactNode {
    const { systemUi } = usePlatform();
    const { theme } = usePreferences();
    const { colors, scheme } = useTheme();
    useEffect(() => {
        systemUi.setAppearance(theme, colors.background);
    }, [colors.background, systemUi, theme]);
    return <StatusBar style={scheme === "dark" ? "light" : "dark"} />;
}
