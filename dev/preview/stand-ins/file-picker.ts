import type { DeviceFile, FilePicker } from "@kontor/client/platform";

/** The browser's file dialog stands in for every picker. */
export const filePicker: FilePicker = {
    pickDocuments: ({ isMultiple }) => pickFiles("", isMultiple),
    pickPhotos: ({ isMultiple }) => pickFiles("image/*,video/*", isMultiple),
    pickSquarePhoto: () => pickFiles("image/*", false),
    takePhoto: () => pickFiles("image/*", false),
};

function pickFiles(accept: string, multiple: boolean): Promise<DeviceFile[]> {
    const input = Object.assign(document.createElement("input"), {
        accept,
        hidden: true,
        multiple,
        type: "file",
    });
    return new Promise((resolve) => {
        input.onchange = input.oncancel = () => {
            input.remove();
            resolve(
                Array.from(input.files ?? [], (file) => ({
                    mimeType: file.type,
                    name: file.name,
                    uri: URL.createObjectURL(file),
                })),
            );
        };
        document.body.appendChild(input).click();
    });
}
