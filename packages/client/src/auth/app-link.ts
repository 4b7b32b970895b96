import { normalizeServerUrl } from "../session";

const APP_LINK_PATTERN = /(https?:\/\/[^\s/]+)(\/[\w-]+)\/?(?:\?[^\s#]*)?#([\w-]+)/i;

export interface AppLink {
    serverUrl: string;
    token: string;
}

/** Finds `<server><path>#<token>` in pasted `text`, which can be a whole message. */
export function parseAppLink(text: string, path: string): AppLink | null {
    const [, origin = "", linkPath, token] = APP_LINK_PATTERN.exec(text) ?? [];
    const serverUrl = normalizeServerUrl(origin);
    return serverUrl !== null && linkPath === path && token !== undefined
        ? { serverUrl, token }
        : null;
}
