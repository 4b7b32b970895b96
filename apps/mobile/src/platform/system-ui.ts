import type { SystemUi } from "./app-platform";

import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

/** Keeps the splash screen visible until `hideSplashScreen`. Call it before the first render. */
export function createSystemUi(): SystemUi {
    void preventAutoHideAsync();
    return {
        hideSplashScreen: hide,
        setAppearance(scheme, backgroundColor) {
            Appearance.setColorScheme(scheme === "system" ? "unspecified" : scheme);
            void setBackgroundColorAsync(backgroundColor);
        },
    };
}
