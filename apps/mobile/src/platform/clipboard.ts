import { setStringAsync } from "expo-clipboard";

import type { Clipboard } from "./app-platform";

export const clipboard: Clipboard = {
    async writeText(text) {
        await setStringAsync(text);
    },
};
