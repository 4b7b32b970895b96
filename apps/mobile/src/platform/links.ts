import type { Links } from "./app-platform";

import { Linking, Share } from "react-native";

export const links: Links = {
    openSettings: () => Linking.openSettings(),
    async openUrl(url) {
        await Linking.openURL(url);
    },
    async shareText(text) {
        await Share.share({ message: text });
    },
};
