import type { Page } from "@playwright/test";

import type { Action } from "./screen";

type CreateContent = (page: Page) => Promise<Buffer>;

/** Presses the file source `sourceKey` in the open sheet, and answers its picker. */
export function pickFile(name: string, content: CreateContent | string, sourceKey: string): Action {
    return async ({ page, runSteps }) => {
        const buffer = typeof content === "string" ? Buffer.from(content) : await content(page);
        const [chooser] = await Promise.all([
            page.waitForEvent("filechooser"),
            runSteps([["button", sourceKey]]),
        ]);
        await chooser.setFiles({ buffer, mimeType: "", name });
    };
}

/** Adds a file to the open Drive folder. */
export function uploadFile(name: string, content: CreateContent | string): Action {
    return ({ runSteps }) =>
        runSteps([["button", "common:add"], pickFile(name, content, "files:source.documents")]);
}

/** Records one second of the browser's synthetic camera as WebM. */
export const recordVideo: CreateContent = async (page) => {
    const bytes = await page.evaluate(async () => {
        const stream = await navigator.mediaDevices.getUserMedia({ video: true });
        const recorder = new MediaRecorder(stream);
        recorder.start(1000);
        const { data } = await new Promise<BlobEvent>(
            (resolve) => (recorder.ondataavailable = resolve),
        );
        for (const track of stream.getTracks()) track.stop();
        return [...new Uint8Array(await data.arrayBuffer())];
    });
    return Buffer.from(bytes);
};
