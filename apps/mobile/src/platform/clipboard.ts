import type { Clipboard } from "./app-platform";

import { setStringAsync } from "expo-clipboard";

export const clipboard: Clipboard = {
    async writeText(text) {
        await setStringAsync(text);
    },
};
