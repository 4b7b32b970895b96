import type { AppPlatform } from "@kontor/mobile/src/platform";

const APP_LINK_ORIGIN_PATTERN = /^http:\/\/[^/]+(?=\/(call|invite)#)/;

/**
 * The dev server's links contain its LAN address, which another tab would treat as a foreign
 * server. A copied link therefore gets `serverUrl`. A shared link keeps the address for phones.
 */
export function createClipboard(serverUrl: string): AppPlatform["clipboard"] {
    return {
        writeText: (text) =>
            navigator.clipboard.writeText(text.replace(APP_LINK_ORIGIN_PATTERN, serverUrl)),
    };
}
