import type { PDFDocumentProxy, PDFPageProxy } from "pdfjs-dist";

import { TextLayer } from "pdfjs-dist/legacy/build/pdf.mjs";

import { createElement } from "../dom";
import { appendScaledLayer, getPageId } from "../pages";

/** The first element is the target page: an index or an object reference. */
type Destination = [number | { gen: number; num: number }];

/** The fields that this module reads. PDF.js declares annotations as `any`. */
interface Annotation {
    dest?: Destination | string;
    overlaidText?: string;
    rect: [number, number, number, number];
    url?: string;
}

/** Covers the canvas with links, and with transparent text for selection and screen readers. */
export async function appendOverlay(
    pdf: PDFDocumentProxy,
    pdfPage: PDFPageProxy,
    page: HTMLElement,
): Promise<void> {
    const viewport = pdfPage.getViewport({ scale: 1 });
    const layer = appendScaledLayer(page, viewport.width);
    const container = layer.appendChild(createElement("div", { className: "text-layer" }));
    await new TextLayer({
        container,
        textContentSource: pdfPage.streamTextContent(),
        viewport,
    }).render();

    // The children of this element are positioned in PDF coordinates.
    const links = layer.appendChild(createElement("div", { className: "link-layer" }));
    links.style.transform = `matrix(${viewport.transform.join()})`;
    for (const annotation of (await pdfPage.getAnnotations()) as Annotation[]) {
        const href = annotation.url ?? (await resolveDestination(pdf, annotation.dest));
        if (href === undefined) continue;
        const [minX, minY, maxX, maxY] = annotation.rect;
        const link = createElement("a", { ariaLabel: annotation.overlaidText ?? href, href });
        link.style.cssText = `left: ${minX}px; top: ${minY}px; width: ${maxX - minX}px; height: ${maxY - minY}px`;
        links.append(link);
    }
}

async function resolveDestination(
    pdf: PDFDocumentProxy,
    nameOrDestination: Annotation["dest"],
): Promise<string | undefined> {
    const destination =
        typeof nameOrDestination === "string"
            ? ((await pdf.getDestination(nameOrDestination)) as Destination | null)
            : nameOrDestination;
    if (!destination) return undefined;
    const [target] = destination;
    return `#${getPageId(typeof target === "number" ? target : await pdf.getPageIndex(target))}`;
}
