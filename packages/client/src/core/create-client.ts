import type { Platform } from "../platform";
import type { CreateSocket } from "../realtime";
import type { Client } from "../session";

import { createPublicApi } from "../api";
import { requestAuthorization } from "../auth";
import { createSocketIoSocket } from "../realtime";
import { assertSupportedApiVersion } from "../server-info";
import { createServerAddress } from "./server-address";
import { createSessionManager } from "./session-manager";

export interface ClientOptions {
    platform: Platform;
    /** Used until the member enters another address. */
    defaultServerUrl: string;
    createSocket?: CreateSocket;
}

export function createClient({
    platform,
    defaultServerUrl,
    createSocket = createSocketIoSocket,
}: ClientOptions): Client {
    const serverAddress = createServerAddress(platform.preferences, defaultServerUrl);
    const { authenticate, ...sessionManager } = createSessionManager({
        platform,
        serverAddress,
        createSocket,
    });
    const getPublicApi = () => createPublicApi(serverAddress.store.getState());

    return {
        ...sessionManager,
        platform,
        serverUrlStore: serverAddress.store,
        setServerUrl: serverAddress.update,
        getPublicApi,
        async discover(email) {
            await assertSupportedApiVersion(getPublicApi());
            return (await getPublicApi().discoverOrg({ email })).data;
        },
        signIn: (input) => authenticate((api, device) => api.signIn({ ...input, ...device })),
        async signInWithSso(email) {
            const { data: request } = await getPublicApi().startSsoSignIn({ email });
            const result = await requestAuthorization(platform, request);
            await authenticate((api, device) => api.completeSsoSignIn({ ...result, ...device }));
        },
        acceptInvitation: (input) =>
            authenticate((api, { deviceName }) => api.acceptInvitation({ ...input, deviceName })),
    };
}
