// i18next requires Intl.PluralRules, which Hermes lacks.
import "intl-pluralrules";
import { createInstance, type i18n } from "i18next";

import { de } from "./locales/de";
import { en } from "./locales/en";
import { fr } from "./locales/fr";

declare module "i18next" {
    interface CustomTypeOptions {
        defaultNS: "common";
        resources: typeof en;
    }
}

export function createI18n(locale: string): i18n {
    const instance = createInstance();
    void instance.init({
        defaultNS: "common",
        fallbackLng: "en",
        initAsync: false,
        // React renders interpolated values as text.
        interpolation: { escapeValue: false },
        lng: locale,
        resources: { de, en, fr } satisfies Record<string, typeof en>,
    });
    return instance;
}
