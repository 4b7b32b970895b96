import type { FileSource } from "./file-source";
import type { DocumentFormat } from "./protocol";

import { addMessageListener, sendMessage } from "./bridge";
import { createElement } from "./dom";
import { createFileSource } from "./file-source";
import { interceptLinks } from "./links";
import { EncryptedFileError } from "./office-file";

type Renderer = (source: FileSource, container: HTMLElement) => Promise<void>;

// The bundle contains every renderer, but evaluates only the imported one.
const rendererLoaders: Record<DocumentFormat, () => Promise<Renderer>> = {
    csv: async () => (await import("./sheet/workbook")).renderCsv,
    docx: async () => (await import("./docx")).renderDocx,
    odp: async () => (await import("./odf/document")).renderOdp,
    odt: async () => (await import("./odf/document")).renderOdt,
    pdf: async () => (await import("./pdf/document")).renderPdf,
    pptx: async () => (await import("./pptx")).renderPptx,
    text: async () => (await import("./text")).renderText,
    workbook: async () => (await import("./sheet/workbook")).renderWorkbook,
};

async function openFile(format: DocumentFormat, sizeBytes: number): Promise<void> {
    try {
        const container = document.body.appendChild(createElement("main"));
        const renderFile = await rendererLoaders[format]();
        await renderFile(createFileSource(sizeBytes), container);
        sendMessage({ type: "rendered" });
    } catch (error) {
        // A parser's message can quote the file, so it stays out of the app's log.
        console.warn(error);
        sendMessage({ type: error instanceof EncryptedFileError ? "encrypted" : "failed" });
    }
}

interceptLinks();
addMessageListener("open", ({ format, sizeBytes }) => void openFile(format, sizeBytes));
addMessageListener("theme", ({ cssVariables }) => {
    for (const [name, value] of Object.entries(cssVariables)) {
        document.documentElement.style.setProperty(name, value);
    }
});
sendMessage({ type: "ready" });
