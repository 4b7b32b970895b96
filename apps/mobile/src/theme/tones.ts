import type { ThemeColors } from "./tokens";

/** The foreground colours of text and icons. */
export const tones = {
    accent: { className: "text-accent-text", token: "accentText" },
    body: { className: "text-body", token: "textBody" },
    inverse: { className: "text-background", token: "background" },
    link: { className: "text-link", token: "link" },
    muted: { className: "text-muted", token: "textMuted" },
    onAccent: { className: "text-on-accent", token: "onAccent" },
    primary: { className: "text-primary", token: "textPrimary" },
    success: { className: "text-success", token: "success" },
    warning: { className: "text-warning", token: "warning" },
} as const satisfies Record<string, { className: string; token: keyof ThemeColors }>;

export type Tone = keyof typeof tones;
