import type { DeviceFile, FilePicker } from "@kontor/client/platform";
import type { ImagePickerOptions, ImagePickerResult } from "expo-image-picker";

import dayjs from "dayjs";
import { getDocumentAsync } from "expo-document-picker";
import {
    launchCameraAsync,
    launchImageLibraryAsync,
    requestCameraPermissionsAsync,
} from "expo-image-picker";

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
    if (!(await requestCameraPermissionsAsync()).granted) {
        return "denied";
    }
    const files = toDeviceFiles(await launchCameraAsync(options));
    // The camera names its file with a uuid.
    return files.map((file) => ({ ...file, name: createTimestampName("jpg") }));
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
