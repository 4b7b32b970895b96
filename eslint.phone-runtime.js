// What Node or a browser has and a phone lacks, so that no test would fail. A phone has Hermes
// 250829098, React Native's InitializeCore and Expo's winter runtime: read all three on an upgrade.
import globals from "globals";

const message = "The phone's JavaScript runtime does not implement it.";

/** The phone's globals beyond ECMAScript. Every other global of Node and browsers is refused. */
const PHONE_GLOBALS = [
    "AbortController",
    "AbortSignal",
    "atob",
    "Blob",
    "btoa",
    "cancelAnimationFrame",
    "clearInterval",
    "clearTimeout",
    "console",
    "DOMException",
    "fetch",
    "FormData",
    "performance",
    "queueMicrotask",
    "requestAnimationFrame",
    "setInterval",
    "setTimeout",
    "structuredClone",
    "TextDecoder",
    "TextEncoder",
    "URL",
    "URLSearchParams",
    "WebSocket",
    "XMLHttpRequest",
];

const MISSING_ECMASCRIPT_GLOBALS = [
    "Atomics",
    "FinalizationRegistry",
    "Float16Array",
    "Iterator",
    "SharedArrayBuffer",
];

const MISSING_STATIC_MEMBERS = {
    Array: ["fromAsync"],
    Intl: [
        "DisplayNames",
        "DurationFormat",
        "ListFormat",
        "Locale",
        "RelativeTimeFormat",
        "Segmenter",
        "supportedValuesOf",
    ],
    Map: ["groupBy"],
    Object: ["groupBy"],
    Symbol: ["asyncDispose", "dispose"],
};

const MISSING_METHODS = [
    "formatRange",
    // Intl.NumberFormat lacks it on iOS.
    "formatToParts",
    // Kysely calls `toSorted` to compile it.
    "modifyEnd",
    "throwIfAborted",
    "toSorted",
];

export const GLOBALS_MISSING_ON_PHONES = Object.keys({ ...globals.browser, ...globals.node })
    .filter((name) => !PHONE_GLOBALS.includes(name))
    .concat(MISSING_ECMASCRIPT_GLOBALS)
    .map((name) => ({ message, name }));

export const PROPERTIES_MISSING_ON_PHONES = [
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
        properties.map((property) => ({ message, object, property })),
    ),
    ...MISSING_METHODS.map((property) => ({ message, property })),
    { message, object: "signal", property: "reason" },
];

export const SYNTAX_MISSING_ON_PHONES = [
    {
        message: "Expo's TextDecoder decodes only UTF-8, which is the default.",
        selector: "NewExpression[callee.name=TextDecoder][arguments.length>0]",
    },
    {
        message: "React Native cannot create a Blob from bytes.",
        selector: "NewExpression[callee.name=Blob][arguments.length>0]",
    },
    { message, selector: "Literal[regex.flags=/v/]" },
];
