import type JSZip from "jszip";

import type { ListResolver } from "./lists";
import type { StyleResolver } from "./styles";

import { createElement, createWrappingText } from "../dom";
import { parseEntry } from "./archive";

export interface ConversionContext {
    archive: JSZip;
    resolveList: ListResolver;
    resolveStyle: StyleResolver;
}

type ElementFactory = (source: Element, context: ConversionContext) => HTMLElement;

const HEADING_TAGS = ["h1", "h2", "h3", "h4", "h5", "h6"] as const;

const OMITTED_TAGS = new Set([
    "office:annotation",
    "office:binary-data",
    "office:forms",
    "presentation:notes",
    "svg:desc",
    "svg:title",
    "table:covered-table-cell",
    "text:note-body",
    "text:table-of-content-source",
    "text:tracked-changes",
]);

/** An element without a factory is replaced by its children. */
const FACTORIES_BY_TAG: Partial<Record<string, ElementFactory>> = {
    "draw:frame": (source) =>
        createElement(source.getAttribute("presentation:class") === "title" ? "h2" : "span"),
    "draw:image": createImage,
    "draw:object": createObjectTable,
    "table:table": () => createElement("table"),
    "table:table-cell": (source) =>
        createElement("td", {
            colSpan: readCount(source, "table:number-columns-spanned"),
            rowSpan: readCount(source, "table:number-rows-spanned"),
            textContent: formatBareValue(source),
        }),
    "table:table-row": () => createElement("tr"),
    "text:a": (source) => createElement("a", { href: source.getAttribute("xlink:href") ?? "" }),
    "text:bookmark": createBookmark,
    "text:bookmark-start": createBookmark,
    "text:h": (source) =>
        createElement(HEADING_TAGS[readCount(source, "text:outline-level") - 1] ?? "h6"),
    "text:line-break": () => createElement("br"),
    "text:list": createList,
    "text:list-item": () => createElement("li"),
    "text:note-citation": () => createElement("sup"),
    "text:p": () => createElement("p"),
    "text:s": () => createElement("span", {}, [" "]),
    "text:span": () => createElement("span"),
    "text:tab": () => createElement("span", {}, ["\u2003"]),
};

export function convertChildren(parent: Element, context: ConversionContext): Node[] {
    return [...parent.childNodes].flatMap((child) => {
        if (child instanceof Text) return [createWrappingText(child.data)];
        return child instanceof Element ? convertElement(child, context) : [];
    });
}

/** The footnotes and endnotes below `root`, of which the running text keeps only the citations. */
export function convertNotes(root: Element, context: ConversionContext): Node[] {
    return [...root.getElementsByTagName("text:note-body")].map((noteBody) =>
        createElement("aside", {}, [
            noteBody.previousElementSibling?.textContent ?? "",
            createElement("div", {}, convertChildren(noteBody, context)),
        ]),
    );
}

function convertElement(source: Element, context: ConversionContext): Node[] {
    if (isOmitted(source)) return [];
    const element = FACTORIES_BY_TAG[source.tagName]?.(source, context);
    const children = convertChildren(source, context);
    if (!element) return children;

    const styleName =
        source.getAttribute("text:style-name") ?? source.getAttribute("table:style-name");
    for (const [property, value] of context.resolveStyle(styleName ?? "")) {
        element.style.setProperty(property, value);
    }
    element.append(...children);
    return element instanceof HTMLTableElement
        ? [createElement("div", { className: "table-scroller" }, [element])]
        : [element];
}

function isOmitted(source: Element): boolean {
    switch (source.tagName) {
        case "draw:image":
            // A picture of the table, for programs that cannot show tables.
            return source.previousElementSibling?.tagName === "table:table";
        case "text:list":
            return !/[^\s\u200b]/.test(source.textContent) && !source.querySelector("image");
        default:
            return OMITTED_TAGS.has(source.tagName);
    }
}

/** Shows an embedded chart as the table of its data. */
function createObjectTable(source: Element, context: ConversionContext): HTMLElement {
    const directory = (source.getAttribute("xlink:href") ?? "").replace(/^\.\/|\/$/g, "");
    const container = createElement("div");
    void parseEntry(context.archive, `${directory}/content.xml`).then((content) => {
        // An object inside the table could refer to the chart itself.
        const table = content.querySelector("chart > table:not(:has(object))");
        if (table) container.append(...convertElement(table, context));
    });
    return container;
}

/** Only images inside the archive are shown. */
function createImage(source: Element, { archive }: ConversionContext): HTMLElement {
    const alt = source.parentElement?.querySelector("title, desc")?.textContent ?? "";
    const image = createElement("img", { alt, hidden: true });
    image.addEventListener("load", () => (image.hidden = false));
    void archive
        .file(source.getAttribute("xlink:href") ?? "")
        ?.async("blob")
        .then((blob) => (image.src = URL.createObjectURL(blob)));
    return image;
}

function createList(source: Element, { resolveList }: ConversionContext): HTMLElement {
    const { listStyleType, start } = resolveList(source);
    const list = createElement("ol", { start });
    list.style.listStyleType = listStyleType;
    return list;
}

function createBookmark(source: Element): HTMLElement {
    return createElement("span", { id: source.getAttribute("text:name") ?? "" });
}

/** A chart's cell can have a number without a paragraph that displays it. */
function formatBareValue(cell: Element): string {
    const value = cell.getAttribute("office:value");
    return value === null || cell.firstElementChild ? "" : String(Number(value));
}

function readCount(source: Element, attributeName: string): number {
    return Number(source.getAttribute(attributeName) ?? 1);
}
