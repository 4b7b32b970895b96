import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { csvExport } from "./csv-export";
import { fileSystem } from "./file-system";
import { deleteTemporaryFiles } from "./temporary-files";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function getSharedFile() {
    return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? "");
}

it("shares a file that contains the CSV", async () => {
    await csvExport.shareFile("invitations.csv", "email,link");

    expect(await getSharedFile().text()).toBe("email,link");
});

it("deletes exported files with the temporary files", async () => {
    await csvExport.shareFile("invitations.csv", "email,link");

    deleteTemporaryFiles();

    expect(getSharedFile().exists).toBe(false);
});

it("deletes exported files when local data is erased", async () => {
    await csvExport.shareFile("invitations.csv", "email,link");

    await fileSystem.erase();

    expect(getSharedFile().exists).toBe(false);
});
