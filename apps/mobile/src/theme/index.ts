export { DarkOverlays, OverlaySchemeProvider, useOverlayScheme } from "./OverlayScheme";
export { ThemeScope, useTheme } from "./ThemeScope";
export { type ColorScheme, getAvatarColor, themeColors, TRANSITION_DURATION_MS } from "./tokens";
export { type Tone, tones } from "./tones";
