import type {
    AppLifecycle,
    KeyValueStorage,
    NetworkMonitor,
    Platform,
} from "@kontor/client/platform";

import { randomUUID } from "node:crypto";
import { tmpdir } from "node:os";
import path from "node:path";
import { debuglog } from "node:util";

import { createStore } from "zustand/vanilla";

import { authorizeAtProvider } from "./fake-auth-session";
import { createFakeDeviceCalendar, type FakeDeviceCalendar } from "./fake-device-calendar";
import {
    createFakeFileSystem,
    createFakeImageEncoder,
    type FakeFileSystem,
} from "./fake-file-system";
import { createFakePushGateway, type FakePushGateway } from "./fake-push-gateway";
import { createFileDatabase, type FileDatabase } from "./file-database";
import { webCryptoFileCipher } from "./web-crypto-file-cipher";

export interface FakePlatform extends Platform {
    deviceCalendar: FakeDeviceCalendar;
    fileSystem: FakeFileSystem;
    lifecycle: AppLifecycle & { setForeground: (isForeground: boolean) => void };
    localDatabase: FileDatabase;
    network: NetworkMonitor & { setOnline: (isOnline: boolean) => void };
    pushGateway: FakePushGateway;
}

/** One device. `localDatabase.erase` removes its only file. */
export function createFakePlatform(): FakePlatform {
    const fileSystem = createFakeFileSystem();
    const foregroundStore = createStore(() => true);
    const onlineStore = createStore(() => true);
    return {
        deviceCalendar: createFakeDeviceCalendar(),
        authSession: { redirectUri: "kontor://sso-callback", authorize: authorizeAtProvider },
        deviceName: "Test phone",
        fileCipher: webCryptoFileCipher,
        fileSystem,
        imageEncoder: createFakeImageEncoder(fileSystem),
        lifecycle: {
            isForeground: foregroundStore.getState,
            setForeground: foregroundStore.setState,
            subscribe: foregroundStore.subscribe,
        },
        localDatabase: createFileDatabase(path.join(tmpdir(), `kontor-${randomUUID()}.db`)),
        // Tests cause warnings on purpose. NODE_DEBUG=kontor prints them.
        logger: { warn: debuglog("kontor"), error: console.error },
        network: {
            isOnline: onlineStore.getState,
            setOnline: onlineStore.setState,
            subscribe: onlineStore.subscribe,
        },
        preferences: createMemoryStorage(),
        pushGateway: createFakePushGateway(),
        secureStorage: createMemoryStorage(),
    };
}

function createMemoryStorage(): KeyValueStorage {
    const items = new Map<string, string>();
    return {
        getItem: (key) => Promise.resolve(items.get(key) ?? null),
        setItem(key, value) {
            items.set(key, value);
            return Promise.resolve();
        },
        removeItem(key) {
            items.delete(key);
            return Promise.resolve();
        },
    };
}
