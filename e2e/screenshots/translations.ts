import { readFileSync } from "node:fs";

export const LANGUAGES = ["en", "de"] as const;
export const LOCALES = { en: "en-GB", de: "de-DE" };

export type Language = (typeof LANGUAGES)[number];

interface Translations {
    [key: string]: string | Translations;
}

/**
 * Matches text that starts with the translation of `key`, with any value for a placeholder.
 * A `$` after the key anchors the end too.
 */
export function getTextPattern(language: Language, key: string): RegExp {
    const [namespace = "", ...segments] = key.replace("$", "").split(/[:.]/);
    const filePath = `apps/mobile/src/i18n/locales/${language}/${namespace}.json`;
    const text = segments.reduce<string | Translations | undefined>(
        (node, segment) => (typeof node === "object" ? node[segment] : undefined),
        JSON.parse(readFileSync(filePath, "utf8")),
    );
    if (typeof text !== "string") throw new Error(`${filePath} has no text for the key ${key}`);
    const source = text.replaceAll(/[.?+()]/g, "\\$&").replaceAll(/{{.+?}}/g, ".+");
    return new RegExp(`^${source}${key.endsWith("$") ? "$" : ""}`);
}
