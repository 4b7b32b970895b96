import type { AppPlatform } from "@kontor/mobile/src/platform";

export const links: AppPlatform["links"] = {
    openSettings() {
        window.alert("A phone opens its settings here. Use the preview controls instead.");
        return Promise.resolve();
    },
    openUrl(url) {
        window.open(url, "_blank", "noopener");
        return Promise.resolve();
    },
    shareText(text) {
        window.prompt("A phone opens its share sheet with this text.", text);
        return Promise.resolve();
    },
};
