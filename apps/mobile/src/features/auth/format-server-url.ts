/** Omits `https://`. An unencrypted address keeps its scheme, so that the member sees it. */
export function formatServerUrl(serverUrl: string): string {
    return serverUrl.replace(/^https:\/\//, "");
}
