import type { FileSource } from "./file-source";

import {
    buildPresentation,
    parseZipLazyMedia,
    RECOMMENDED_ZIP_LIMITS,
    renderSlide,
} from "@aiden0z/pptx-renderer";

import { followLink } from "./links";
import { readOfficeFile } from "./office-file";
import { appendScaledLayer, createPage, getPageId, mountWhenNear, showPages } from "./pages";

export async function renderPptx(source: FileSource, container: HTMLElement): Promise<void> {
    const { buffer } = (await readOfficeFile(source)).bytes;
    const presentation = buildPresentation(await parseZipLazyMedia(buffer, RECOMMENDED_ZIP_LIMITS));
    const pages = presentation.slides.map((slide) => {
        const page = createPage(presentation);
        const layer = appendScaledLayer(page, presentation.width);
        layer.classList.add("slide");
        mountWhenNear(page, (signal) => {
            const handle = renderSlide(presentation, slide, {
                onNavigate: ({ slideIndex = 0, url }) =>
                    followLink(url ?? `#${getPageId(slideIndex)}`),
                pdfjs: false,
            });
            layer.append(handle.element);
            signal.addEventListener("abort", () => {
                handle.dispose();
                handle.element.remove();
            });
        });
        return page;
    });
    showPages(container, pages);
}
