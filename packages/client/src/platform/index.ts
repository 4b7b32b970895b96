export type { AppLifecycle } from "./app-lifecycle";
export type { AuthorizationResult, AuthSession } from "./auth-session";
export type {
    DeviceCalendar,
    DeviceEvent,
    DeviceEventDetails,
    LocalCalendar,
} from "./device-calendar";
export type {
    DeviceFile,
    FileArea,
    FileCipher,
    FileEntry,
    FileOpener,
    FilePath,
    FilePicker,
    FileSystem,
    ImageEncoder,
} from "./files";
export type { KeyValueStorage, SecureStorage } from "./key-value-storage";
export type { LocalDatabase, LocalDatabaseConnection, SqlResult, SqlValue } from "./local-database";
export type { Logger } from "./logger";
export type { NetworkMonitor } from "./network-monitor";
export type { Platform } from "./platform";
export type { PushGateway } from "./push-gateway";
export { runInBackground } from "./run-in-background";
export { combineSubscriptions, type Unsubscribe } from "./unsubscribe";
export type * from "./web-rtc";
