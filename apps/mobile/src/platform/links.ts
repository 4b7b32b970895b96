import { Linking, Share } from "react-native";

import type { Links } from "./app-platform";

export const links: Links = {
    openSettings: () => Linking.openSettings(),
    async openUrl(url) {
        await Linking.openURL(url);
    },
    async shareText(text) {
        await Share.share({ message: text });
    },
};
