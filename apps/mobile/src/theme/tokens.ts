const darkColors = {
    accent: "#d91a2a",
    accentBorder: "#5c1017",
    accentText: "#ff6b6b",
    accentTint: "#1e0b0e",
    background: "#09090b",
    border: "#27272a",
    borderStrong: "#3f3f46",
    link: "#8ab4ff",
    onAccent: "#ffffff",
    online: "#30d158",
    success: "#4ade80",
    surface: "#111113",
    surfaceElevated: "#18181b",
    textBody: "#e4e4e7",
    textMuted: "#a1a1aa",
    textPrimary: "#f5f5f5",
    warning: "#fbbf24",
    warningTint: "#211b0d",
};

export type ColorScheme = "dark" | "light";
export type ThemeColors = typeof darkColors;

const lightColors: ThemeColors = {
    accent: "#c4121f",
    accentBorder: "#e4a0a5",
    accentText: "#b3101c",
    accentTint: "#f7eced",
    background: "#fafafa",
    border: "#e4e4e7",
    borderStrong: "#c4c4cc",
    link: "#1d4ed8",
    onAccent: "#ffffff",
    online: "#30d158",
    success: "#166f36",
    surface: "#ffffff",
    surfaceElevated: "#f4f4f5",
    textBody: "#27272a",
    textMuted: "#5f5f6a",
    textPrimary: "#09090b",
    warning: "#92500a",
    warningTint: "#faf1e0",
};

export const themeColors: Record<ColorScheme, ThemeColors> = {
    dark: darkColors,
    light: lightColors,
};

export const radii = { button: "2px", input: "4px", row: "10px", sheet: "18px" };

export const TRANSITION_DURATION_MS = 160;

/** Maps `surfaceElevated` to `surface-elevated`, and `textMuted` to `muted` (class `text-muted`). */
function getTailwindName(token: string): string {
    return token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`).replace(/^text-/, "");
}

function getRgbChannels(hexColor: string): string {
    return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16)).join(" ");
}

export const tailwindColors = Object.fromEntries(
    Object.keys(darkColors)
        .map(getTailwindName)
        .map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
);

export function getAvatarColor(id: string): string {
    const hue = Array.from(id).reduce(
        (hash, character) => (hash * 31 + character.charCodeAt(0)) % 359,
        0,
    );
    return `hsl(${String(hue)}, 42%, 32%)`;
}

export function getCssVariables(scheme: ColorScheme): Record<string, string> {
    return Object.fromEntries(
        Object.entries(themeColors[scheme]).map(([token, hexColor]) => [
            `--color-${getTailwindName(token)}`,
            getRgbChannels(hexColor),
        ]),
    );
}
