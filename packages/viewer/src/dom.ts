export function createElement<Tag extends keyof HTMLElementTagNameMap>(
    tagName: Tag,
    properties: Partial<HTMLElementTagNameMap[Tag]> = {},
    children: readonly (Node | string)[] = [],
): HTMLElementTagNameMap[Tag] {
    const element = Object.assign(document.createElement(tagName), properties);
    for (const child of children) element.append(child);
    return element;
}

/** Text pasted into Office can have a no-break space after every word, which defeats wrapping. */
export function createWrappingText(text: string): Text {
    return new Text(text.replace(/\u00a0(?![\d!%:;?€»])/g, " "));
}
