import type { Session } from "@kontor/client/session";

import { randomUUID } from "node:crypto";

import { createTestOrg } from "@kontor/testing/test-org";
import { screen, waitFor } from "@testing-library/react-native";

import { createTestChannel, renderConversation } from "../../../test/chat-fixtures";
import { fillField, pressButton, pressControl } from "../../../test/interactions";
import { renderApp, signInOtherDevice } from "../../../test/render-app";

async function addFile({ api }: Session, name: string): Promise<void> {
    const file = { id: randomUUID(), mimeType: "application/pdf", name, sizeBytes: 0 };
    await api.startUpload(file);
    await api.createDriveFile({ file, id: randomUUID(), parentId: null });
}

/** Opens Anna's Drive, which has Report.pdf. */
async function renderDrive() {
    const org = await createTestOrg();
    const anna = await org.createMember();
    await org.createMember({ displayName: "Marek Kowalski" });
    await addFile((await signInOtherDevice(anna)).session, "Report.pdf");
    const app = await renderApp(anna);
    await pressControl("tab", "Drive");
    await screen.findByText("Report.pdf");
    return app;
}

it("uploads the files that were picked offline and not cancelled", async () => {
    const { platform, setOnline } = await renderDrive();
    jest.spyOn(platform.filePicker, "pickDocuments").mockResolvedValue(
        ["Rota.xlsx", "Draft.txt"].map((name) =>
            platform.fileSystem.createDeviceFile(name, "content"),
        ),
    );
    await setOnline(false);
    await pressButton("Add");
    await pressButton("Choose files");
    await pressButton("Cancel upload of Draft.txt");
    await waitFor(() => expect(screen.queryByText("Draft.txt")).not.toBeOnTheScreen());

    await setOnline(true);

    expect(await screen.findByLabelText("Options for Rota.xlsx")).toBeOnTheScreen();
});

it("moves a file into a new folder", async () => {
    await renderDrive();
    await pressButton("Add");
    await pressButton("New folder");
    await fillField("Name", "Ward 4");
    await pressButton("Create");

    await pressButton("Options for Report.pdf");
    await pressButton("Move");
    await pressButton(/Ward 4/);
    await screen.findByText("No files");
    await screen.findByText("Ward 4");
    await pressButton("Move here");

    expect(await screen.findByText(/^1 item/)).toBeOnTheScreen();
});

it("shares a file and changes the access", async () => {
    await renderDrive();
    await pressButton("Options for Report.pdf");
    await pressButton("Share");
    await pressButton("Add people");
    await pressControl("checkbox", /Marek/);
    await pressButton("Share");

    await pressButton(/Marek/);
    await pressButton("Allow editing");

    expect(await screen.findByText("Can edit")).toBeOnTheScreen();
});

it("restores a file from the trash", async () => {
    await renderDrive();
    await pressButton("Options for Report.pdf");
    await pressButton("Move to trash");
    await screen.findByText("No files");

    await pressControl("radio", "Trash");
    await pressButton("Options for Report.pdf");
    await pressButton("Restore");

    expect(await screen.findByText("Restored")).toBeOnTheScreen();
});

it("attaches a Drive file to a chat message", async () => {
    const { anna, channelId, marekSession } = await createTestChannel();
    await addFile((await signInOtherDevice(anna)).session, "Report.pdf");
    await renderConversation(anna);

    await pressButton("Attach");
    await pressButton("Choose from Drive");
    await pressButton(/Report\.pdf/);
    await screen.findByLabelText("Remove Report.pdf");
    await pressButton("Send");

    await waitFor(async () => {
        const { data } = await marekSession.api.listMessages(channelId);
        expect(data.items).toMatchObject([{ attachments: [{ name: "Report.pdf" }] }]);
    });
});
