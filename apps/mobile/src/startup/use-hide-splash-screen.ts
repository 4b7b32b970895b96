import { useEffect } from "react";

import { usePlatform } from "../platform";

export function useHideSplashScreen(isReady = true): void {
    const { systemUi } = usePlatform();
    useEffect(() => {
        if (isReady) {
            systemUi.hideSplashScreen();
        }
    }, [isReady, systemUi]);
}
