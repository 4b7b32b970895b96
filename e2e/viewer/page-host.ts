import type { AppMessage, DocumentFormat, PageMessage } from "@kontor/viewer/protocol";
import type { Page } from "@playwright/test";

import { readFileSync } from "node:fs";

import JSZip from "jszip";

const CHUNK_BYTES = 50_000;

interface PageHost {
    /** What the page has sent so far. */
    messages: PageMessage[];
    sendMessage: (message: AppMessage) => Promise<void>;
}

/** Loads the built viewer page without the app, and opens `content` in it. */
export async function openDocument(
    page: Page,
    format: DocumentFormat,
    content: Buffer,
): Promise<PageHost> {
    const messages: PageMessage[] = [];
    await page.exposeFunction("answerMessage", (message: PageMessage): AppMessage | null => {
        messages.push(message);
        if (message.type === "ready") return { type: "open", format, sizeBytes: content.length };
        if (message.type !== "read") return null;
        const end = message.offset + Math.min(message.length, CHUNK_BYTES);
        return { type: "chunk", base64: content.toString("base64", message.offset, end) };
    });
    // Delivers messages as react-native-webview does on Android.
    await page.evaluate(`
        window.deliverMessage = (message) =>
            document.dispatchEvent(new MessageEvent("message", { data: JSON.stringify(message) }));
        window.ReactNativeWebView = {
            postMessage: (text) =>
                answerMessage(JSON.parse(text)).then((answer) => answer && deliverMessage(answer)),
        };
    `);
    await page.setContent(readFileSync("packages/viewer/dist/viewer.html", "utf8"));
    return {
        messages,
        sendMessage: (message) => page.evaluate(`deliverMessage(${JSON.stringify(message)})`),
    };
}

export function readSeedFile(fileName: string): Buffer {
    return readFileSync(`server/dev/seed/files/${fileName}`);
}

/** `body` is the content of `office:body`, and `styles` that of `office:automatic-styles`. */
export function createOpenDocument(body: string, styles = ""): Promise<Buffer> {
    const namespaces = ["draw", "fo", "office", "style", "table", "text", "xlink"]
        .map((prefix) => `xmlns:${prefix}="urn:${prefix}"`)
        .join(" ");
    const content = `<office:document-content ${namespaces}>
        <office:automatic-styles>${styles}</office:automatic-styles>
        <office:body>${body}</office:body>
    </office:document-content>`;
    return new JSZip()
        .file("META-INF/manifest.xml", "")
        .file("styles.xml", `<office:document-styles ${namespaces}/>`)
        .file("content.xml", content)
        .generateAsync({ type: "nodebuffer" });
}
