import { resolveLocale } from "./languages";

test("uses the first supported device locale", () => {
    expect(resolveLocale("system", ["pl-PL", "de-AT", "en-US"])).toBe("de-AT");
});

test("uses English when no device locale is supported", () => {
    expect(resolveLocale("system", ["pl-PL"])).toBe("en-GB");
});

test("keeps the device's region for a selected language", () => {
    expect(resolveLocale("fr", ["de-CH", "fr-CH"])).toBe("fr-CH");
});

test("uses the default region of a selected language that the device lacks", () => {
    expect(resolveLocale("fr", ["de-DE"])).toBe("fr-FR");
});
