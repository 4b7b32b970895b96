import type { Localization } from "./app-platform";

import { getLocales } from "expo-localization";

export const localization: Localization = {
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
};
