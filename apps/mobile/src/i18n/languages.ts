/** Each language's own name, and the locale that applies when the device has none for it. */
export const languages = [
    { code: "en", defaultLocale: "en-GB", name: "English" },
    { code: "de", defaultLocale: "de-DE", name: "Deutsch" },
    { code: "fr", defaultLocale: "fr-FR", name: "Français" },
] as const;

export type Language = (typeof languages)[number]["code"];

/** Returns the first of `deviceLocales` that `preference` allows, so that formats keep its region. */
export function resolveLocale(preference: "system" | Language, deviceLocales: string[]): string {
    const candidates = languages.filter(
        ({ code }) => preference === "system" || preference === code,
    );
    const deviceLocale = deviceLocales.find((locale) =>
        candidates.some(({ code }) => code === locale.split("-")[0]),
    );
    return deviceLocale ?? (candidates[0] ?? languages[0]).defaultLocale;
}
