import type { FileSource } from "./file-source";

import { renderAsync } from "docx-preview";

import { createElement } from "./dom";
import { readOfficeFile } from "./office-file";
import { appendScaledLayer, createPage, setPageSize, showPages } from "./pages";

/** Word's bullets are private-use characters of Symbol and Wingdings, which phones lack. */
const BULLETS_BY_SYMBOL: Partial<Record<string, string>> = {
    "\uf06e": "■",
    "\uf071": "❑",
    "\uf076": "❖",
    "\uf0a7": "▪",
    "\uf0a8": "◆",
    "\uf0d8": "➢",
    "\uf0fc": "✓",
};

export async function renderDocx(source: FileSource, container: HTMLElement): Promise<void> {
    const body = createElement("div");
    const styles = createElement("div");
    const { bytes } = await readOfficeFile(source);
    await renderAsync(bytes, body, styles, {
        ignoreLastRenderedPageBreak: false,
        inWrapper: false,
        // An altChunk is HTML that the document embeds.
        renderAltChunks: false,
    });
    for (const style of styles.querySelectorAll("style")) {
        style.textContent = style.textContent.replace(
            /[\uf020-\uf0ff]/g,
            (symbol) => BULLETS_BY_SYMBOL[symbol] ?? "•",
        );
    }
    container.append(styles);
    // A page break followed by Word's own record of that break gives an empty section.
    const sections = [...body.querySelectorAll("section")].filter(
        (section, index) => index === 0 || hasContent(section),
    );
    showPages(container, sections.map(wrapSection));
}

function hasContent(section: HTMLElement): boolean {
    return [...section.querySelectorAll("article")].some(
        (article) => article.textContent.trim() !== "" || article.querySelector("img, svg, table"),
    );
}

function wrapSection(section: HTMLElement): HTMLElement {
    document.body.append(section);
    const width = section.scrollWidth;
    const page = createPage({ height: section.offsetHeight, width });
    appendScaledLayer(page, width).append(section);
    // The section grows when its fonts and images load.
    new ResizeObserver(() => setPageSize(page, { height: section.offsetHeight, width })).observe(
        section,
    );
    return page;
}
