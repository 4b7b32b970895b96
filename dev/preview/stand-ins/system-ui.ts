import type { AppPlatform } from "@kontor/mobile/src/platform";

export const systemUi: AppPlatform["systemUi"] = {
    hideSplashScreen: () => undefined,
    setAppearance(scheme, backgroundColor) {
        const { style } = document.documentElement;
        style.setProperty("color-scheme", scheme === "system" ? "dark light" : scheme);
        style.setProperty("--device-background", backgroundColor);
    },
};
