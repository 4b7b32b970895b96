/** Maps an attribute of a style's property elements to a CSS property. */
export interface StyleRule {
    attribute: string;
    convertValue?: (value: string) => string;
    property: string;
}

export type StyleResolver = (styleName: string) => ReadonlyMap<string, string>;

export const EMPHASIS_RULES: readonly StyleRule[] = [
    { attribute: "fo:font-style", property: "font-style" },
    { attribute: "fo:font-weight", property: "font-weight" },
    {
        attribute: "fo:text-align",
        // Justified text has wide gaps in a narrow column.
        convertValue: (value) => (value === "justify" ? "start" : value),
        property: "text-align",
    },
    {
        attribute: "style:text-underline-style",
        convertValue: (value) => (value === "none" ? "" : "underline"),
        property: "text-decoration-line",
    },
    {
        attribute: "style:text-line-through-style",
        convertValue: (value) => (value === "none" ? "" : "line-through"),
        property: "text-decoration-line",
    },
    {
        attribute: "style:text-position",
        convertValue: getVerticalAlign,
        property: "vertical-align",
    },
];

export const COLOR_RULES: readonly StyleRule[] = [
    { attribute: "fo:background-color", property: "background-color" },
    { attribute: "fo:color", property: "color" },
];

/** A style in a later element of `documents` replaces one of the same name. */
export function createStyleResolver(
    documents: readonly Document[],
    rules: readonly StyleRule[],
): StyleResolver {
    const stylesByName = new Map(
        documents
            .flatMap((xml) => [...xml.getElementsByTagName("style:style")])
            .map((style) => [style.getAttribute("style:name"), style]),
    );

    return (styleName) => {
        // The set ends a cyclic inheritance chain.
        const chain = new Set<Element>();
        let style = stylesByName.get(styleName);
        while (style && !chain.has(style)) {
            chain.add(style);
            style = stylesByName.get(style.getAttribute("style:parent-style-name"));
        }
        const propertyElements = [...chain].reverse().flatMap(({ children }) => [...children]);
        return new Map(propertyElements.flatMap((element) => listDeclarations(element, rules)));
    };
}

function listDeclarations(element: Element, rules: readonly StyleRule[]): [string, string][] {
    return rules.flatMap<[string, string]>(({ attribute, convertValue, property }) => {
        const value = element.getAttribute(attribute);
        const cssValue = value && convertValue ? convertValue(value) : value;
        return cssValue ? [[property, cssValue]] : [];
    });
}

/** `position` starts with "super", "sub" or a signed percentage. */
function getVerticalAlign(position: string): string {
    if (position.startsWith("super") || parseFloat(position) > 0) return "super";
    return position.startsWith("sub") || parseFloat(position) < 0 ? "sub" : "";
}
