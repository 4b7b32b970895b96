import type { Frame, Page } from "@playwright/test";

import { expect } from "@playwright/test";

const STABLE_LAYOUT_MS = 150;

/**
 * After a change of size or theme, a sheet is measured and moved over several frames, and a web view
 * reloads and reports its height. Resolves when neither has changed for `STABLE_LAYOUT_MS`.
 */
export async function waitForStableLayout(page: Page): Promise<void> {
    let lastChange = { layout: "", time: Date.now() };

    async function assertStable(): Promise<void> {
        // `onLayout` runs after the first frame, and its result is drawn in the second.
        await page.evaluate(async () => {
            await new Promise(requestAnimationFrame);
            await new Promise(requestAnimationFrame);
        });
        const layout = JSON.stringify(await Promise.all(page.frames().map(readLayout)));
        if (layout !== lastChange.layout) lastChange = { layout, time: Date.now() };
        expect(Date.now() - lastChange.time, "time since the last layout change").toBeGreaterThan(
            STABLE_LAYOUT_MS,
        );
    }

    // `toPass` also repeats a read that fails because its frame reloads.
    await expect(assertStable).toPass({ intervals: [50], timeout: 30_000 });
}

function readLayout(frame: Frame): Promise<unknown> {
    return frame.evaluate(() => [
        performance.timeOrigin,
        document.readyState,
        ...Array.from(document.querySelectorAll("body, canvas, iframe, [role=dialog]"), (element) =>
            JSON.stringify(element.getBoundingClientRect()),
        ),
    ]);
}
