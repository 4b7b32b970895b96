import { addMessageListener, sendMessage } from "./bridge";
import { createElement } from "./dom";

interface Size {
    height: number;
    width: number;
}

/** An empty page as wide as the screen, with the aspect ratio of `size`. */
export function createPage(size: Size): HTMLElement {
    const page = createElement("div", { className: "page fixed-layout" });
    setPageSize(page, size);
    return page;
}

export function setPageSize(page: HTMLElement, { height, width }: Size): void {
    page.style.aspectRatio = `${width} / ${height}`;
}

export function getPageId(pageIndex: number): string {
    return `page-${pageIndex + 1}`;
}

/** Appends a layer that is laid out `layoutWidth` pixels wide and scaled to the width of `page`. */
export function appendScaledLayer(page: HTMLElement, layoutWidth: number): HTMLElement {
    const layer = page.appendChild(createElement("div", { className: "scaled-layer" }));
    layer.style.width = `${layoutWidth}px`;
    new ResizeObserver(() => {
        layer.style.transform = `scale(${page.clientWidth / layoutWidth})`;
    }).observe(page);
    return layer;
}

/** Lists `pages` in `container`, reports the current one and applies the app's zoom. */
export function showPages(container: HTMLElement, pages: readonly HTMLElement[]): void {
    if (pages.length === 0) throw new Error("The document has no pages");
    for (const [pageIndex, page] of pages.entries()) page.id = getPageId(pageIndex);
    container.append(createElement("div", { className: "page-list" }, pages));
    reportPosition(pages);

    let currentScale = 1;
    addMessageListener("zoom", ({ scale }) => {
        const ratio = scale / currentScale;
        const left = (scrollX + innerWidth / 2) * ratio - innerWidth / 2;
        const top = scrollY * ratio;
        currentScale = scale;
        container.style.transform = `scale(${scale})`;
        scrollTo({ left, top });
    });
}

/** Calls `mountPage` when `page` nears the viewport, and aborts its signal when `page` leaves. */
export function mountWhenNear(page: HTMLElement, mountPage: (signal: AbortSignal) => void): void {
    let controller: AbortController | undefined;
    new IntersectionObserver(
        (entries) => {
            controller?.abort();
            if (entries.at(-1)?.isIntersecting) {
                controller = new AbortController();
                mountPage(controller.signal);
            }
        },
        { root: document, rootMargin: "50%" },
    ).observe(page);
}

function reportPosition(pages: readonly HTMLElement[]): void {
    let reportedPageNumber = 0;
    function sendPosition(): void {
        const pageNumber = findCurrentPageIndex(pages) + 1;
        if (pageNumber === reportedPageNumber) return;
        reportedPageNumber = pageNumber;
        sendMessage({ type: "position", pageNumber, pageCount: pages.length });
    }
    addEventListener("scroll", sendPosition, { passive: true });
    sendPosition();
}

/** The reference line moves from the viewport's top to its bottom, so it crosses every page. */
function findCurrentPageIndex(pages: readonly HTMLElement[]): number {
    const scrollRange = Math.max(document.documentElement.scrollHeight - innerHeight, 1);
    const referenceY = (innerHeight * scrollY) / scrollRange;
    const index = pages.findIndex((page) => page.getBoundingClientRect().bottom > referenceY);
    return index === -1 ? pages.length - 1 : index;
}
