import type { Page } from "@playwright/test";

import axeCore from "axe-core";

declare const axe: typeof axeCore;

export async function installAxe(page: Page): Promise<void> {
    await page.addScriptTag({ content: axeCore.source });
}

/** Describes each serious or critical finding. Frames are skipped: they hold members' content. */
export async function findAxeViolations(page: Page): Promise<string[]> {
    return page.evaluate(async () => {
        const results = await axe.run("main", { iframes: false, resultTypes: ["violations"] });
        return results.violations
            .filter(({ impact }) => impact === "serious" || impact === "critical")
            .flatMap(({ id, nodes }) =>
                nodes.map(({ failureSummary = "", html }) => `${id}: ${html} ${failureSummary}`),
            );
    });
}
