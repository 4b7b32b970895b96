import type { FakePlatform } from "@kontor/testing/fake-platform";

import type { AppPlatform } from "../src/platform";

import { createFakeCallCapabilities } from "./fake-call-capabilities";
import { createFakeViewerCapabilities } from "./fake-viewer-capabilities";
import { readTextAsset } from "./read-text-asset";

export type FakeAppPlatform = FakePlatform & AppPlatform;

/** Adds the view-level capabilities, as mock functions. */
export function createFakeAppPlatform(clientPlatform: FakePlatform): FakeAppPlatform {
    return {
        ...clientPlatform,
        ...createFakeViewerCapabilities(),
        ...createFakeCallCapabilities(),
        appVersion: "1.2.3",
        backButton: { intercept: jest.fn(() => jest.fn()) },
        clipboard: { writeText: jest.fn(() => Promise.resolve()) },
        csvExport: { shareFile: jest.fn(() => Promise.resolve()) },
        dateTimePicker: { kind: "dialog", open: jest.fn() },
        deviceLock: {
            authenticate: jest.fn(() => Promise.resolve("accepted")),
            setPreviewHidden: jest.fn(() => Promise.resolve()),
        },
        fileOpener: { openWith: jest.fn(() => Promise.resolve()) },
        filePicker: {
            pickDocuments: jest.fn(() => Promise.resolve([])),
            pickPhotos: jest.fn(() => Promise.resolve([])),
            pickSquarePhoto: jest.fn(() => Promise.resolve([])),
            takePhoto: jest.fn(() => Promise.resolve([])),
        },
        haptics: { play: jest.fn() },
        links: {
            openSettings: jest.fn(() => Promise.resolve()),
            openUrl: jest.fn(() => Promise.resolve()),
            shareText: jest.fn(() => Promise.resolve()),
        },
        localization: { getLanguageTags: () => ["en-GB"] },
        notifier: {
            clear: jest.fn(() => Promise.resolve()),
            dismiss: jest.fn(() => Promise.resolve()),
            display: jest.fn(() => Promise.resolve()),
            getPermission: jest.fn(() => Promise.resolve("undetermined")),
            onTap: jest.fn(() => jest.fn()),
            replaceSchedule: jest.fn(() => Promise.resolve()),
            requestPermission: jest.fn(() => Promise.resolve()),
            setChannels: jest.fn(() => Promise.resolve()),
        },
        readTextAsset,
        systemUi: { hideSplashScreen: jest.fn(), setAppearance: jest.fn() },
    };
}
