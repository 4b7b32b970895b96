import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { createFileOpener } from "./file-opener";
import { fileSystem } from "./file-system";
import { imageEncoder } from "./image-encoder";

jest.mock("expo-image-manipulator", () => {
    const image = { height: 4000, release: jest.fn(), saveAsync: jest.fn(), width: 3000 };
    const context = {
        release: jest.fn(),
        renderAsync: () => Promise.resolve(image),
        resize: jest.fn(),
    };
    return {
        ImageManipulator: { manipulate: () => context },
        SaveFormat: { JPEG: "jpeg", PNG: "png" },
    };
});
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const archive = { mimeType: "application/zip", name: "a.zip", uri: "file:///mock/cache/a.zip" };
const fileOpener = createFileOpener({ error: jest.fn(), warn: jest.fn() });

function createPickerCopy(): File {
    const file = new File(Paths.cache, "DocumentPicker", "copy");
    file.create({ intermediates: true });
    file.write("abc");
    return file;
}

afterEach(async () => {
    jest.clearAllMocks();
    await fileSystem.erase();
});

it.each(["Αναφορά.pdf", "a b.docx", "a%20b.docx", "50% #1.pdf", "[final] a|b?.pdf"])(
    "stores %s under its own name and a strictly valid URI",
    async (name) => {
        const { sizeBytes, uri } = await fileSystem.moveFile(createPickerCopy().uri, {
            area: "outbox",
            id: "1",
            name,
        });

        expect(uri).toBe(`file:///mock/document/files/1/${encodeURIComponent(name)}`);
        expect(await fileSystem.listFiles("outbox")).toMatchObject([{ id: "1", name, sizeBytes }]);
    },
);

it("reads a range of appended bytes", async () => {
    const path = { area: "cache", id: "1", name: "a.bin" } as const;
    await fileSystem.appendBytes(path, Uint8Array.of(1, 2));
    await fileSystem.appendBytes(path, Uint8Array.of(3));

    expect([...(await fileSystem.readBytes(path, 1, 10))]).toEqual([2, 3]);
});

it("erases the copies that a picker left", async () => {
    const copy = createPickerCopy();

    await fileSystem.erase();

    expect(copy.exists).toBe(false);
});

it("scales an image by its longer side", async () => {
    const resize = jest.spyOn(ImageManipulator.manipulate(""), "resize");

    await imageEncoder.encodeImage("file:///photo", { format: "jpeg", maxEdge: 800 });

    expect(resize).toHaveBeenCalledWith({ height: 800 });
});

it("opens the chooser of the operating system", async () => {
    await fileOpener.openWith(archive);

    expect(Platform.OS === "android" ? startActivityAsync : shareAsync).toHaveBeenCalledTimes(1);
});

it("offers the share sheet when no app views the type", async () => {
    jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error("ActivityNotFoundException"));

    await fileOpener.openWith(archive);

    expect(shareAsync).toHaveBeenCalledWith(archive.uri, { mimeType: archive.mimeType });
});
