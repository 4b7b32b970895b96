import Constants from "expo-constants";

const STORAGE_KEY = "preview:server-url";

/** Returns the `server` query parameter, which the tab then remembers, or the dev server's URL. */
export function resolveServerUrl(): string {
    // Invitation and guest links have a `server` parameter of their own, on another path.
    const requestedUrl =
        location.pathname === "/" ? new URLSearchParams(location.search).get("server") : null;
    if (requestedUrl !== null) {
        sessionStorage.setItem(STORAGE_KEY, requestedUrl);
        history.replaceState(null, "", "/");
    }
    const serverPort = String(Constants.expoConfig?.extra?.serverPort);
    return sessionStorage.getItem(STORAGE_KEY) ?? `http://${location.hostname}:${serverPort}`;
}
