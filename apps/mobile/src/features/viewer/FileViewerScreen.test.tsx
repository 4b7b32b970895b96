import type { PageMessage } from "@kontor/viewer/protocol";

import { randomUUID } from "node:crypto";

import { createTestOrg } from "@kontor/testing/test-org";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { fillField, pressButton, pressControl, pressText } from "../../../test/interactions";
import { renderApp, signInOtherDevice } from "../../../test/render-app";
import { getPreviewFormat } from "./preview-format";

/** Opens a Drive that has one file, which another device uploaded. */
async function renderDriveWithFile(name: string, content = "content") {
    const member = await (await createTestOrg()).createMember();
    const { platform, session } = await signInOtherDevice(member);
    const { files } = session.services;
    const file = await files.importFile(platform.fileSystem.createDeviceFile(name, content));
    await files.uploadFiles([file]);
    await session.api.createDriveFile({ file, id: randomUUID(), parentId: null });
    const app = await renderApp(member);
    await pressControl("tab", "Drive");
    await screen.findByText(name);
    return { ...app, openFile: () => pressText(name) };
}

/** The test takes the part of the viewer page. */
async function renderDocument(name: string, content?: string) {
    const { openFile, platform } = await renderDriveWithFile(name, content);
    await openFile();
    const webView = await screen.findByLabelText(name);
    return {
        platform,
        listAppMessages: () =>
            webView.props.postMessage.mock.calls.map(([text]: [string]) => JSON.parse(text)),
        sendPageMessage: (message: PageMessage) =>
            fireEvent(webView, "message", JSON.stringify(message)),
    };
}

it("answers a read of the whole file with one chunk", async () => {
    const { listAppMessages, sendPageMessage } = await renderDocument(
        "Log.txt",
        "a".repeat(300_000),
    );

    await sendPageMessage({ type: "read", offset: 0, length: 300_000 });

    const base64 = Buffer.alloc(256 * 1024, "a").toString("base64");
    await waitFor(() => expect(listAppMessages()).toEqual([{ type: "chunk", base64 }]));
});

it("passes the entered password to the page", async () => {
    const { listAppMessages, sendPageMessage } = await renderDocument("Salaries.pdf");
    await sendPageMessage({ type: "passwordRequired", isRetry: true });
    await screen.findByText("That password doesn’t open this PDF");

    await fillField("Document password", "ward4");
    await pressButton("Unlock");

    await waitFor(() =>
        expect(listAppMessages()).toContainEqual({ type: "password", password: "ward4" }),
    );
});

it("opens a document's web link after confirmation, and ignores its other links", async () => {
    const { platform, sendPageMessage } = await renderDocument("Report.pdf");
    await sendPageMessage({ type: "link", url: "https://intranet.example/" });
    await sendPageMessage({ type: "link", url: "kontor://settings" });

    await pressButton("Open");

    expect(jest.mocked(platform.links.openUrl).mock.calls).toEqual([["https://intranet.example/"]]);
});

it("says that a file is damaged", async () => {
    const { sendPageMessage } = await renderDocument("Rota.xlsx");

    await sendPageMessage({ type: "failed" });

    expect(screen.getByText("This file looks damaged")).toBeOnTheScreen();
});

it("retries a failed download", async () => {
    const { openFile, platform } = await renderDriveWithFile("Ward.png");
    jest.spyOn(platform.fileSystem, "appendBytes").mockRejectedValueOnce(new Error("Disk full"));
    await openFile();

    await pressButton("Couldn't load file. Retry");

    expect(await screen.findByLabelText("Ward.png")).toBeOnTheScreen();
});

it("skips no further than the end of an audio file", async () => {
    const { openFile, platform } = await renderDriveWithFile("Memo.mp3");
    await openFile();
    await screen.findByLabelText("Position");
    const { calls, results } = jest.mocked(platform.createAudioPlayer).mock;
    await act(() =>
        calls[0]?.[1].onStatus({ durationSeconds: 12, isPlaying: true, positionSeconds: 5 }),
    );

    await pressButton("Forward 10 seconds");

    expect(results[0]?.value.seekTo).toHaveBeenCalledWith(12);
});

it.each([
    ["REPORT.PDF", "application/octet-stream", "pdf"],
    ["Rota.csv", "application/vnd.ms-excel", "csv"],
    ["Letter", "application/vnd.oasis.opendocument.text", "odt"],
    ["Letter.doc", "application/msword", "unsupported"],
])("previews %s of type %s as %s", (name, mimeType, expectedFormat) => {
    expect(getPreviewFormat({ mimeType, name })).toBe(expectedFormat);
});
