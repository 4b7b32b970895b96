import type { FileOpener, FilePicker, Platform, Unsubscribe } from "@kontor/client/platform";
import type { ComponentType } from "react";

import type { ColorScheme } from "../theme";
import type { CallCapabilities } from "./call-capabilities";
import type { Notifier } from "./notification-capabilities";
import type { TextAssetName } from "./text-assets";
import type { ViewerCapabilities } from "./viewer-capabilities";

/** Every device capability that an entry point provides to `App`. */
export interface AppPlatform extends CallCapabilities, Platform, ViewerCapabilities {
    appVersion: string;
    backButton: BackButton;
    clipboard: Clipboard;
    csvExport: CsvExport;
    dateTimePicker: DateTimePicker;
    deviceLock: DeviceLock;
    fileOpener: FileOpener;
    filePicker: FilePicker;
    haptics: Haptics;
    links: Links;
    localization: Localization;
    notifier: Notifier;
    readTextAsset: (name: TextAssetName) => Promise<string>;
    systemUi: SystemUi;
}

export interface BackButton {
    /** Calls `listener` instead of navigating back. The most recent listener takes precedence. */
    intercept(listener: () => void): Unsubscribe;
}

export interface Clipboard {
    writeText(text: string): Promise<void>;
}

export interface CsvExport {
    /** Opens the system share sheet with a file that contains `csv`. */
    shareFile: (fileName: string, csv: string) => Promise<void>;
}

/** Android shows its picker as a dialog, and iOS as a view. */
export type DateTimePicker =
    | { kind: "dialog"; open: (props: DateTimePickerProps) => void }
    | { kind: "inline"; View: ComponentType<DateTimePickerProps> };

export interface DateTimePickerProps {
    label: string;
    /** The app's locale, as a BCP 47 tag. Android's dialog cannot apply it. */
    locale: string;
    maximumDate?: Date;
    minimumDate?: Date;
    mode: "date" | "time";
    onChange: (value: Date) => void;
    value: Date;
}

export interface DeviceLock {
    /** Asks for biometrics or the passcode. `unavailable`: the device has no screen lock. */
    authenticate: (texts: {
        cancelLabel: string;
        promptMessage: string;
    }) => Promise<"accepted" | "rejected" | "unavailable">;
    /** Hides the app's content in the app switcher. On Android it also blocks screenshots. */
    setPreviewHidden: (isHidden: boolean) => Promise<void>;
}

export type HapticName = "error" | "longPress" | "selection" | "success" | "tap" | "warning";

export interface Haptics {
    play(name: HapticName): void;
}

export interface Links {
    /** Opens Kontor's page in the system settings. */
    openSettings(): Promise<void>;
    openUrl(url: string): Promise<void>;
    /** Opens the system share sheet. */
    shareText(text: string): Promise<void>;
}

export interface Localization {
    /** BCP 47 tags in the device's order of preference. */
    getLanguageTags(): string[];
}

export interface SystemUi {
    hideSplashScreen(): void;
    /** Themes the root view and native controls such as date pickers. */
    setAppearance(scheme: "system" | ColorScheme, backgroundColor: string): void;
}
