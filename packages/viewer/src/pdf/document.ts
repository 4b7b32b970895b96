import type { PDFDocumentProxy } from "pdfjs-dist";

import type { FileSource } from "../file-source";

import { sendMessage } from "../bridge";
import { createPage, mountWhenNear, setPageSize, showPages } from "../pages";
import { mountCanvas } from "./canvas";
import { loadPdf } from "./load-pdf";
import { appendOverlay } from "./overlay";

export async function renderPdf(source: FileSource, container: HTMLElement): Promise<void> {
    const pdf = await loadPdf(source);
    // A page has the first page's size until it is loaded.
    const initialSize = (await pdf.getPage(1)).getViewport({ scale: 1 });
    const pages = Array.from({ length: pdf.numPages }, (_, pageIndex) => {
        const page = createPage(initialSize);
        mountWhenNear(page, (signal) => {
            mountPage(pdf, pageIndex, page, signal).catch(() =>
                sendMessage({ type: "pageFailed" }),
            );
        });
        return page;
    });
    showPages(container, pages);
}

async function mountPage(
    pdf: PDFDocumentProxy,
    pageIndex: number,
    page: HTMLElement,
    signal: AbortSignal,
): Promise<void> {
    const pdfPage = await pdf.getPage(pageIndex + 1);
    if (signal.aborted) return;
    const hasOverlay = page.querySelector(".scaled-layer") !== null;
    setPageSize(page, pdfPage.getViewport({ scale: 1 }));
    mountCanvas(pdfPage, page, signal);
    // A link to a missing page does not make this page unreadable.
    if (!hasOverlay) await appendOverlay(pdf, pdfPage, page).catch(console.warn);
}
