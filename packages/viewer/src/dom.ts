export function createElement<Tag extends keyof HTMLElementTagNameMap>(
    tagName: Tag,
    properties: Partial<HTMLElementTagNameMap[Tag]> = {},
    children: readonly (Node | string)[] = [],
): HTMLElementTagNameMap[Tag] {
    const element = Object.assign(document.createElement(tagName), properties);
    for (const child of children) element.append(child);
    return element;
}
