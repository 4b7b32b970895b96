import type { AppPlatform } from "@kontor/mobile/src/platform";

import {
    createFakeDeviceCalendar,
    type FakeDeviceCalendar,
    INITIAL_CALENDAR_STATE,
} from "@kontor/testing/fake-device-calendar";
import { createFakePushGateway, type FakePushGateway } from "@kontor/testing/fake-push-gateway";
import { webCryptoFileCipher } from "@kontor/testing/web-crypto-file-cipher";
import Constants from "expo-constants";

import { authSession } from "./stand-ins/auth-session";
import { createBackButton } from "./stand-ins/back-button";
import { callCapabilities } from "./stand-ins/calls";
import { createClipboard } from "./stand-ins/clipboard";
import { csvExport } from "./stand-ins/csv-export";
import { dateTimePicker } from "./stand-ins/date-time-picker";
import { deviceLock } from "./stand-ins/device-lock";
import { fileOpener } from "./stand-ins/file-opener";
import { filePicker } from "./stand-ins/file-picker";
import { createFileSystem } from "./stand-ins/file-system";
import { imageEncoder } from "./stand-ins/image-encoder";
import { lifecycle } from "./stand-ins/lifecycle";
import { links } from "./stand-ins/links";
import { localDatabase } from "./stand-ins/local-database";
import { createAudioPlayer, VideoPlayer } from "./stand-ins/media-players";
import { network } from "./stand-ins/network";
import { createNotifier } from "./stand-ins/notifier";
import { readTextAsset } from "./stand-ins/read-text-asset";
import { systemUi } from "./stand-ins/system-ui";
import { createTabStorage, createTabStore } from "./stand-ins/tab-storage";
import { WebView } from "./stand-ins/web-view";

/** A stand-in that the panel controls narrows its field here. */
export interface PreviewPlatform extends AppPlatform {
    deviceCalendar: FakeDeviceCalendar;
    pushGateway: FakePushGateway;
}

export function createPreviewPlatform(serverUrl: string): PreviewPlatform {
    return {
        ...callCapabilities,
        appVersion: String(Constants.expoConfig?.version),
        authSession,
        backButton: createBackButton(),
        clipboard: createClipboard(serverUrl),
        deviceCalendar: createFakeDeviceCalendar(
            createTabStore("device-calendar", INITIAL_CALENDAR_STATE),
        ),
        deviceLock,
        deviceName: "Browser preview",
        fileCipher: webCryptoFileCipher,
        csvExport,
        dateTimePicker,
        fileOpener,
        filePicker,
        fileSystem: createFileSystem(),
        haptics: { play: () => undefined },
        imageEncoder,
        lifecycle,
        links,
        localDatabase,
        localization: { getLanguageTags: () => [...navigator.languages] },
        logger: console,
        network,
        notifier: createNotifier(),
        preferences: createTabStorage("preferences"),
        pushGateway: createFakePushGateway(),
        secureStorage: createTabStorage("secure"),
        systemUi,
        createAudioPlayer,
        readTextAsset,
        VideoPlayer,
        WebView,
    };
}
