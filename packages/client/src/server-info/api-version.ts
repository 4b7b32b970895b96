import type { Api, ServerInfo } from "../api";

import { ApiError } from "../api";

/** Raise it together with the server's `MIN_API_VERSION`. */
const API_VERSION = 1;

export function isAppOutdated({ minApiVersion }: ServerInfo): boolean {
    return API_VERSION < minApiVersion;
}

export async function assertSupportedApiVersion(api: Api): Promise<void> {
    const { data: serverInfo } = await api.getServerInfo();
    if (isAppOutdated(serverInfo)) {
        throw new ApiError(
            "app_outdated",
            `API_VERSION ${API_VERSION} is below minApiVersion ${serverInfo.minApiVersion}`,
        );
    }
}
