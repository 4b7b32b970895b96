// Exports no native adapter: only an entry point may import one.
export type { AppPlatform, DateTimePickerProps } from "./app-platform";
export type { CallCapabilities, VideoTrackViewProps } from "./call-capabilities";
export type {
    LocalNotification,
    NotificationPermission,
    Notifier,
    ScheduledNotification,
} from "./notification-capabilities";
export { PlatformContext, usePlatform } from "./platform-context";
export type {
    AudioPlayer,
    AudioStatus,
    VideoPlayerProps,
    WebViewHandle,
    WebViewProps,
} from "./viewer-capabilities";
