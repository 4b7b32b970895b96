import type { PDFPageProxy, RenderTask } from "pdfjs-dist";

import { RenderingCancelledException } from "pdfjs-dist/legacy/build/pdf.mjs";

import { addMessageListener, sendMessage } from "../bridge";
import { createElement } from "../dom";

/** iOS limits the total memory of a page's canvases. */
const MAX_CANVAS_PIXELS = 8_000_000;
/** At phone width, body text is only about six CSS pixels high. */
const MIN_PIXEL_RATIO = 2;
const REPAINT_DELAY_MS = 150;

/** Keeps `page` painted at the resolution of the current zoom, until `signal` aborts. */
export function mountCanvas(pdfPage: PDFPageProxy, page: HTMLElement, signal: AbortSignal): void {
    let task: RenderTask | undefined;
    let timerId: number | undefined;

    async function paintPage(): Promise<void> {
        task?.cancel();
        const viewport = pdfPage.getViewport({ scale: getCanvasScale(pdfPage, page) });
        const canvas = createElement("canvas", { height: viewport.height, width: viewport.width });
        task = pdfPage.render({ canvas, viewport });
        try {
            await task.promise;
            releaseCanvas(page.querySelector("canvas"));
            page.prepend(canvas);
        } catch (error) {
            releaseCanvas(canvas);
            if (!(error instanceof RenderingCancelledException))
                sendMessage({ type: "pageFailed" });
        }
    }

    function schedulePaint(): void {
        clearTimeout(timerId);
        timerId = window.setTimeout(() => void paintPage(), REPAINT_DELAY_MS);
    }

    void paintPage();
    visualViewport?.addEventListener("resize", schedulePaint, { signal });
    const removeZoomListener = addMessageListener("zoom", schedulePaint);
    signal.addEventListener("abort", () => {
        removeZoomListener();
        clearTimeout(timerId);
        task?.cancel();
        releaseCanvas(page.querySelector("canvas"));
        pdfPage.cleanup();
    });
}

function getCanvasScale(pdfPage: PDFPageProxy, page: HTMLElement): number {
    const { height, width } = pdfPage.getViewport({ scale: 1 });
    const pixelRatio = Math.max(devicePixelRatio, MIN_PIXEL_RATIO) * (visualViewport?.scale ?? 1);
    return Math.min(
        (page.getBoundingClientRect().width * pixelRatio) / width,
        Math.sqrt(MAX_CANVAS_PIXELS / (width * height)),
    );
}

function releaseCanvas(canvas: HTMLCanvasElement | null): void {
    if (!canvas) return;
    // WebKit otherwise frees the bitmap only at garbage collection.
    canvas.width = 0;
    canvas.remove();
}
