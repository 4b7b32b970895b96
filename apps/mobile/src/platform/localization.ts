import { getLocales } from "expo-localization";

import type { Localization } from "./app-platform";

export const localization: Localization = {
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
};
