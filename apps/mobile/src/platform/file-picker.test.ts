import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { PermissionsAndroid, Platform } from "react-native";

import { filePicker } from "./file-picker";

jest.mock("expo-document-picker", () => ({
    getDocumentAsync: () => Promise.resolve({ assets: null, canceled: true }),
}));
jest.mock("expo-image-picker", () => ({
    launchCameraAsync: jest.fn(() => Promise.resolve({ assets: null, canceled: true })),
    launchImageLibraryAsync: () =>
        Promise.resolve({
            assets: [{ fileName: null, type: "image", uri: "file:///photo" }],
            canceled: false,
        }),
    requestCameraPermissionsAsync: jest.fn(() => Promise.resolve({ granted: true })),
}));

const isAndroid = Platform.OS === "android";

afterEach(() => jest.clearAllMocks());

it("picks nothing when the member cancels", async () => {
    expect(await filePicker.pickDocuments({ isMultiple: true })).toEqual([]);
});

it("names a photo that has no name", async () => {
    const [photo] = await filePicker.pickPhotos({ isMultiple: true });

    expect(photo?.name).toMatch(/^IMG_\d{8}_\d{6}\.jpg$/);
});

it("does not open the camera without permission", async () => {
    (requestCameraPermissionsAsync as jest.Mock).mockResolvedValueOnce({ granted: false });

    expect(await filePicker.takePhoto()).toBe("denied");
    expect(launchCameraAsync).not.toHaveBeenCalled();
});

it.each([
    { apiLevel: 28, expected: "denied", status: "never_ask_again" },
    { apiLevel: 28, expected: [], status: "granted" },
    { apiLevel: 29, expected: [], status: "never_ask_again" },
] as const)(
    "resolves $expected for a cancelled photo at API level $apiLevel with storage $status",
    async ({ apiLevel, expected, status }) => {
        jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
        jest.spyOn(PermissionsAndroid, "request").mockResolvedValue(status);

        expect(await filePicker.takePhoto()).toEqual(isAndroid ? expected : []);
    },
);
