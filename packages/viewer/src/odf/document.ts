// Shows the text, tables and images of an OpenDocument file in reading order, without its layout.
import type { FileSource } from "../file-source";
import type { ConversionContext } from "./elements";

import { createElement } from "../dom";
import { readOfficeFile } from "../office-file";
import { showPages } from "../pages";
import { parseEntry } from "./archive";
import { convertChildren, convertNotes } from "./elements";
import { createListResolver, mergeAdjacentLists } from "./lists";
import { COLOR_RULES, createStyleResolver, EMPHASIS_RULES, type StyleRule } from "./styles";

export async function renderOdt(source: FileSource, container: HTMLElement): Promise<void> {
    const { body, context } = await loadPackage(source, [...EMPHASIS_RULES, ...COLOR_RULES]);
    const content = [...convertChildren(body, context), ...convertNotes(body, context)];
    container.append(createElement("article", { className: "odf odf-text" }, content));
}

export async function renderOdp(source: FileSource, container: HTMLElement): Promise<void> {
    // Slide backgrounds are not drawn, so text in its own colour could be invisible.
    const { body, context } = await loadPackage(source, EMPHASIS_RULES);
    const pages = [...body.getElementsByTagName("draw:page")].map((slide) =>
        createElement(
            "section",
            { className: "page odf odf-slide" },
            convertChildren(slide, context),
        ),
    );
    for (const page of pages) mergeAdjacentLists(page);
    showPages(container, pages);
}

async function loadPackage(
    source: FileSource,
    rules: readonly StyleRule[],
): Promise<{ body: Element; context: ConversionContext }> {
    const { archive } = await readOfficeFile(source);
    const content = await parseEntry(archive, "content.xml");
    const styles = await parseEntry(archive, "styles.xml");
    const body = content.getElementsByTagName("office:body")[0];
    if (!body || content.querySelector("parsererror")) throw new Error("content.xml is malformed");
    return {
        body,
        context: {
            archive,
            resolveList: createListResolver([styles, content]),
            resolveStyle: createStyleResolver([styles, content], rules),
        },
    };
}
