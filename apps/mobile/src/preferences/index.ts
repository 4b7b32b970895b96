export { usePreferences } from "./preferences-context";
export { PreferencesProvider } from "./PreferencesProvider";
