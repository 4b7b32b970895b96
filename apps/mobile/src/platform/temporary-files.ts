import { Directory, Paths } from "expo-file-system";

export const CSV_EXPORT_DIRECTORY_NAME = "csv-exports";

/** The directories of the cache in which Expo's modules leave their copies. */
const PICKER_DIRECTORY_NAMES = ["DocumentPicker", "ImageManipulator", "ImagePicker"];

/** Call it at launch and on sign-out. Until then, an import or another app can be reading them. */
export function deleteTemporaryFiles(): void {
    for (const name of [CSV_EXPORT_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES]) {
        deleteDirectory(new Directory(Paths.cache, name));
    }
}

export function deleteDirectory(directory: Directory): void {
    if (directory.exists) directory.delete();
}
