import type { AppLifecycle } from "./app-lifecycle";
import type { AuthSession } from "./auth-session";
import type { DeviceCalendar } from "./device-calendar";
import type { FileCipher, FileSystem, ImageEncoder } from "./files";
import type { KeyValueStorage, SecureStorage } from "./key-value-storage";
import type { LocalDatabase } from "./local-database";
import type { Logger } from "./logger";
import type { NetworkMonitor } from "./network-monitor";
import type { PushGateway } from "./push-gateway";

/** The device capabilities that the client depends on. An entry point provides them. */
export interface Platform {
    authSession: AuthSession;
    deviceCalendar: DeviceCalendar;
    /** Identifies this device in the member's device list. */
    deviceName: string;
    fileCipher: FileCipher;
    fileSystem: FileSystem;
    imageEncoder: ImageEncoder;
    lifecycle: AppLifecycle;
    localDatabase: LocalDatabase;
    logger: Logger;
    network: NetworkMonitor;
    /** Unencrypted and kept after sign-out: for non-sensitive settings only. */
    preferences: KeyValueStorage;
    pushGateway: PushGateway;
    secureStorage: SecureStorage;
}
