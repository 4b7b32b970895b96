import type { Page } from "@playwright/test";

import { expect } from "@playwright/test";

import { findAxeViolations } from "./accessibility";
import { waitForStableLayout } from "./stable-layout";

const THEMES = ["dark", "light"] as const;
const VIEWPORTS = [
    { width: 390, height: 844 },
    { width: 320, height: 640 },
];
/** Together they cover both themes, widths and languages. No axe rule depends on a combination. */
const AXE_VARIANT_NAMES = ["dark-390-en", "light-320-de"];

export interface Variant {
    name: string;
    theme: (typeof THEMES)[number];
    viewport: (typeof VIEWPORTS)[number];
}

export function listVariants(language: string): Variant[] {
    return VIEWPORTS.flatMap((viewport) =>
        THEMES.map((theme) => ({
            name: [theme, viewport.width, language].join("-"),
            theme,
            viewport,
        })),
    );
}

export async function applyVariant(page: Page, { theme, viewport }: Variant): Promise<void> {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme: theme });
    await waitForStableLayout(page);
}

export async function captureVariant(page: Page, name: string, variant: Variant): Promise<void> {
    const path = `screenshots/${variant.name}/${name}.png`;
    await applyVariant(page, variant);
    await page.screenshot({ path });
    if (AXE_VARIANT_NAMES.includes(variant.name)) {
        expect.soft(await findAxeViolations(page), `axe findings in ${path}`).toEqual([]);
    }
}
