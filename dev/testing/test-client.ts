import type { ClientOptions } from "@kontor/client/core";
import type { Client, Session } from "@kontor/client/session";

import type { FakePlatform } from "./fake-platform";
import type { TestMember } from "./test-org";

import { createClient } from "@kontor/client/core";

import { createFakePlatform } from "./fake-platform";
import { getTestServerUrl } from "./server";
import { startTcpProxy } from "./tcp-proxy";
import { waitUntil } from "./wait-until";

interface TestClientOptions extends Pick<ClientOptions, "createSocket"> {
    serverUrl?: string;
}

/** A real client on a fake device. `restart` replaces `client` and `session`. */
export interface TestClient {
    readonly client: Client;
    /** Throws unless a member is signed in. */
    readonly session: Session;
    platform: FakePlatform;
    /** Airplane mode: cuts HTTP and the socket, and tells the network monitor. */
    setOnline: (isOnline: boolean) => void;
    /** Lets requests reach the server and drops its responses, until the next `setOnline`. */
    dropResponses: () => void;
    waitUntilConnected: () => Promise<void>;
    /** Stops the client and starts a new one on the same storage. */
    restart: () => Promise<void>;
    close: () => Promise<void>;
}

export async function createTestClient({
    serverUrl = getTestServerUrl(),
    createSocket,
}: TestClientOptions = {}): Promise<TestClient> {
    const platform = createFakePlatform();
    const proxy = await startTcpProxy(serverUrl);
    const options = { platform, defaultServerUrl: proxy.url, createSocket };
    let client = createClient(options);
    await client.start();

    return {
        platform,
        get client() {
            return client;
        },
        get session() {
            return getSession(client);
        },
        setOnline(isOnline) {
            proxy.setMode(isOnline ? "forward" : "refuse");
            platform.network.setOnline(isOnline);
        },
        dropResponses() {
            proxy.setMode("drop-responses");
        },
        async waitUntilConnected() {
            await waitUntil(() => getSession(client).realtime.store.getState() === "connected");
        },
        async restart() {
            await client.stop();
            client = createClient(options);
            await client.start();
        },
        async close() {
            await client.stop();
            proxy.close();
            await platform.localDatabase.erase();
        },
    };
}

/** Signs `member` in on a new device and waits for its socket. */
export async function signInTestClient(
    { email, password, serverUrl }: TestMember,
    options: TestClientOptions = {},
): Promise<TestClient> {
    const testClient = await createTestClient({ serverUrl, ...options });
    await testClient.client.signIn({ email, password });
    await testClient.waitUntilConnected();
    return testClient;
}

function getSession(client: Client): Session {
    const state = client.store.getState();
    if (state.status !== "signed-in") throw new Error(`status is ${state.status}, not signed-in`);
    return state.session;
}
