import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { createCsvExport } from "./csv-export";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function getSharedFile() {
    return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? "");
}

it("shares a file that contains the CSV", async () => {
    await createCsvExport().shareFile("invitations.csv", "email,link");

    expect(await getSharedFile().text()).toBe("email,link");
});

it("deletes exported files at the next launch", async () => {
    await createCsvExport().shareFile("invitations.csv", "email,link");

    createCsvExport();

    expect(getSharedFile().exists).toBe(false);
});
