import { expect, test } from "./fixtures";

// Each test takes its failure out of `browserFailures`, because any that remain fail the test.

test("reports a console error", async ({ browserFailures, openApp }) => {
    const page = await openApp();

    await page.evaluate(() => console.error("test error"));

    await expect.poll(() => browserFailures.shift()).toContain("Console error: test error");
});

test("reports an uncaught exception", async ({ browserFailures, openApp }) => {
    const page = await openApp();

    await page.addScriptTag({ content: 'throw new Error("test error");' });

    await expect.poll(() => browserFailures.shift()).toContain("Uncaught exception");
});

test("reports a request to a foreign host", async ({ browserFailures, openApp }) => {
    const foreignUrl = "https://foreign.invalid/script.js";
    const page = await openApp();
    await page.route(foreignUrl, (route) => route.fulfill({ contentType: "text/javascript" }));

    await page.addScriptTag({ url: foreignUrl });

    await expect.poll(() => browserFailures.shift()).toContain(`foreign host: ${foreignUrl}`);
});
