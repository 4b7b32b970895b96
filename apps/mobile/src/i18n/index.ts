export { I18nProvider, useFormats } from "./I18nProvider";
export { type Language, languages, resolveLocale } from "./languages";
export { useErrorText } from "./use-error-text";
