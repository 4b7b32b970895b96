import type { DeviceFile, FilePicker } from "@kontor/client/platform";
import type { ImagePickerOptions, ImagePickerResult } from "expo-image-picker";

import dayjs from "dayjs";
import { getDocumentAsync } from "expo-document-picker";
import {
    launchCameraAsync,
    launchImageLibraryAsync,
    requestCameraPermissionsAsync,
} from "expo-image-picker";
import { PermissionsAndroid, Platform } from "react-native";

const ANDROID_10_API_LEVEL = 29;
const SQUARE_PHOTO_OPTIONS: ImagePickerOptions = {
    allowsEditing: true,
    aspect: [1, 1],
    mediaTypes: ["images"],
};

export const filePicker: FilePicker = {
    async pickDocuments({ isMultiple }) {
        const { assets } = await getDocumentAsync({
            copyToCacheDirectory: true,
            multiple: isMultiple,
        });
        return (assets ?? []).map(({ mimeType, name, uri }) => ({
            mimeType: mimeType ?? "",
            name,
            uri,
        }));
    },
    // The system's photo picker needs no permission.
    pickPhotos: async ({ isMultiple }) =>
        toDeviceFiles(
            await launchImageLibraryAsync({
                allowsMultipleSelection: isMultiple,
                mediaTypes: ["images", "videos"],
            }),
        ),
    pickSquarePhoto: async (source) =>
        source === "camera"
            ? capturePhoto(SQUARE_PHOTO_OPTIONS)
            : toDeviceFiles(await launchImageLibraryAsync(SQUARE_PHOTO_OPTIONS)),
    takePhoto: () => capturePhoto({ mediaTypes: ["images"] }),
};

async function capturePhoto(options: ImagePickerOptions): Promise<"denied" | DeviceFile[]> {
    if (!(await requestCameraAccess())) {
        return "denied";
    }
    const files = toDeviceFiles(await launchCameraAsync(options));
    // The camera names its file with a uuid.
    return files.map((file) => ({ ...file, name: createTimestampName("jpg") }));
}

async function requestCameraAccess(): Promise<boolean> {
    if (!(await requestCameraPermissionsAsync()).granted) return false;
    // Before Android 10, `launchCameraAsync` rejects without the storage permission.
    if (Platform.OS !== "android" || Platform.Version >= ANDROID_10_API_LEVEL) return true;
    const status = await PermissionsAndroid.request("android.permission.WRITE_EXTERNAL_STORAGE");
    return status === "granted";
}

function toDeviceFiles({ assets }: ImagePickerResult): DeviceFile[] {
    return (assets ?? []).map(({ fileName, mimeType, type, uri }) => ({
        mimeType: mimeType ?? (type === "video" ? "video/mp4" : "image/jpeg"),
        name: fileName ?? createTimestampName(type === "video" ? "mp4" : "jpg"),
        uri,
    }));
}

function createTimestampName(extension: string): string {
    return `IMG_${dayjs().format("YYYYMMDD_HHmmss")}.${extension}`;
}
