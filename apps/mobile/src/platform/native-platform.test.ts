import { File, Paths } from "expo-file-system";

import { createNativePlatform } from "./native-platform";

// These packages read their native module on import.
jest.mock("@react-native-async-storage/async-storage", () => ({}));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("@react-native-community/netinfo", () => ({
    addEventListener: jest.fn(),
    configure: jest.fn(),
}));
jest.mock("expo-audio", () => ({}));
jest.mock("expo-calendar", () => ({}));
jest.mock("expo-constants", () => ({ expoConfig: { version: "2.3.4" } }));
jest.mock("expo-crypto", () => ({}));
jest.mock("expo-intent-launcher", () => ({}));
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));
jest.mock("expo-sqlite", () => ({}));
jest.mock("expo-video", () => ({}));
jest.mock("react-native-webview", () => ({}));
jest.mock("./native-call-capabilities", () => ({ createCallCapabilities: () => ({}) }));
jest.mock("./text-assets", () => ({}));

it.each(["csv-exports", "DocumentPicker", "ImageManipulator", "ImagePicker"])(
    "deletes the files in %s at launch",
    (directoryName) => {
        const file = new File(Paths.cache, directoryName, "copy");
        file.create({ intermediates: true });

        createNativePlatform();

        expect(file.exists).toBe(false);
    },
);

it("takes the app version from the manifest", () => {
    expect(createNativePlatform().appVersion).toBe("2.3.4");
});
