import type { ClientOptions } from "@kontor/client/core";
import type { Client } from "@kontor/client/session";
import type { TestClient } from "@kontor/testing/test-client";
import type { TestMember } from "@kontor/testing/test-org";

import type { FakeAppPlatform } from "./fake-app-platform";

import { createTestClient, signInTestClient } from "@kontor/testing/test-client";
import { waitUntil } from "@kontor/testing/wait-until";
import { act, cleanup, configure, render } from "@testing-library/react-native";

import { App } from "../src/App";
import { createFakeAppPlatform } from "./fake-app-platform";

interface RenderedApp {
    platform: FakeAppPlatform;
    /** Airplane mode. */
    setOnline: (isOnline: boolean) => Promise<void>;
}

const openDevices: TestClient[] = [];
const mockClientsByPlatform = new WeakMap<object, Client>();

// `App` creates its client itself and does not expose it.
jest.mock("@kontor/client/core", () => {
    const actual = jest.requireActual("@kontor/client/core");
    return {
        ...actual,
        createClient(options: ClientOptions) {
            const client = actual.createClient(options);
            mockClientsByPlatform.set(options.platform, client);
            return client;
        },
    };
});

configure({ asyncUtilTimeout: 25_000 });

beforeAll(() => {
    // Updates from the server arrive outside `act`, of which React would warn.
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(async () => {
    await cleanup();
    await Promise.all(openDevices.splice(0).map((device) => device.close()));
});

/** Renders the whole app against the shared server: signed in as `member`, or else signed out. */
export async function renderApp(
    member?: TestMember,
    preparePlatform?: (platform: FakeAppPlatform) => unknown,
): Promise<RenderedApp> {
    const device = await (member ? signInTestClient(member) : createTestClient());
    openDevices.push(device);
    // The app creates its own client, which restores the session from the device's storage.
    await device.client.stop();

    const platform = createFakeAppPlatform(device.platform);
    await preparePlatform?.(platform);
    await render(
        <App defaultServerUrl={device.client.serverUrlStore.getState()} platform={platform} />,
    );
    if (member) await waitUntilSynchronized(platform);
    return {
        platform,
        setOnline: (isOnline) =>
            act(() => {
                device.setOnline(isOnline);
            }),
    };
}

/** Signs `member` in on a second device that has no screens, and closes it when the test ends. */
export async function signInOtherDevice(member: TestMember): Promise<TestClient> {
    const device = await signInTestClient(member);
    openDevices.push(device);
    return device;
}

/** Resolves when the app has the member directory, and its socket receives the channels' events. */
async function waitUntilSynchronized(platform: FakeAppPlatform): Promise<void> {
    const { realtime, services, userId } = await waitUntil(() => {
        const state = mockClientsByPlatform.get(platform)?.store.getState();
        return state?.status === "signed-in" ? state.session : undefined;
    });
    await waitUntil(() => realtime.store.getState() === "connected");
    await waitUntil(() => services.members.getMember(userId));
    // The server acknowledges a request only after the socket has joined its rooms.
    await services.chat.presence.refresh();
}
