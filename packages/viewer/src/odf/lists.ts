const CSS_TYPES_BY_FORMAT: Partial<Record<string, string>> = {
    "": "none",
    "1": "decimal",
    a: "lower-alpha",
    A: "upper-alpha",
    bullet: "disc",
    i: "lower-roman",
    I: "upper-roman",
};

export type ListResolver = (list: Element) => { listStyleType: string; start: number };

/** The resolver continues numbering across lists, so it must receive them in document order. */
export function createListResolver(documents: readonly Document[]): ListResolver {
    const listStyles = documents.flatMap((xml) => [...xml.getElementsByTagName("text:list-style")]);
    const nextNumbersByKey = new Map<string, number>();

    return (list) => {
        const lists = listEnclosingLists(list);
        const styleName = lists.map((item) => item.getAttribute("text:style-name")).find(Boolean);
        const format = listStyles
            .findLast((style) => style.getAttribute("style:name") === styleName)
            ?.querySelector(`[*|level="${lists.length}"]`)
            ?.getAttribute("style:num-format");

        const key = `${lists.length} ${styleName ?? ""}`;
        const isContinued =
            list.getAttribute("text:continue-numbering") === "true" ||
            list.hasAttribute("text:continue-list");
        // A nested list that follows a paragraph of its item starts again.
        const isRestarted = lists.length > 1 && list.previousElementSibling !== null;
        const start = isContinued && !isRestarted ? (nextNumbersByKey.get(key) ?? 1) : 1;
        nextNumbersByKey.set(key, start + list.childElementCount);
        return { listStyleType: CSS_TYPES_BY_FORMAT[format ?? "bullet"] ?? "decimal", start };
    };
}

/** Joins the converted lists below `root`. PowerPoint writes each list item as a list of its own. */
export function mergeAdjacentLists(root: Element): void {
    for (const list of root.querySelectorAll("ol")) {
        const previousList = list.previousElementSibling;
        if (!(previousList instanceof HTMLOListElement)) continue;
        const nestedList = list.querySelector(":scope > li:only-child > ol:only-child");
        if (nestedList && previousList.lastElementChild) {
            previousList.lastElementChild.append(nestedList);
            list.remove();
        } else if (previousList.style.listStyleType === list.style.listStyleType) {
            previousList.append(...list.children);
            list.remove();
        }
    }
}

/** From `element` outwards. */
function listEnclosingLists(element: Element | null): Element[] {
    const list = element?.closest("list");
    return list ? [list, ...listEnclosingLists(list.parentElement)] : [];
}
