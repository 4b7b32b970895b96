import type { Platform } from "@kontor/client/platform";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { modelName, osName } from "expo-device";

import { createAppLifecycle } from "./app-lifecycle";
import { createAuthSession } from "./auth-session";
import { createDeviceCalendar } from "./device-calendar";
import { fileCipher } from "./file-cipher";
import { fileSystem } from "./file-system";
import { imageEncoder } from "./image-encoder";
import { createLocalDatabase } from "./local-database";
import { createNetworkMonitor } from "./network-monitor";
import { pushGateway } from "./push-gateway";
import { installRandomValues } from "./random-values";
import { secureStorage } from "./secure-storage";

/** The native adapters of the interfaces that `@kontor/client` declares. */
export function createClientPlatform(): Platform {
    installRandomValues();
    return {
        deviceCalendar: createDeviceCalendar(secureStorage),
        authSession: createAuthSession("kontor://sso-callback"),
        deviceName: modelName ?? osName ?? "Kontor",
        fileCipher,
        fileSystem,
        imageEncoder,
        lifecycle: createAppLifecycle(),
        localDatabase: createLocalDatabase(secureStorage),
        logger: console,
        network: createNetworkMonitor(),
        preferences: AsyncStorage,
        pushGateway,
        secureStorage,
    };
}
