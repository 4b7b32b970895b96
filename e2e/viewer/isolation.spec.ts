import { getTestServerUrl } from "@kontor/testing/server";
import { expect, test } from "@playwright/test";

import { createOpenDocument, openDocument } from "./page-host";

test("shows markup in a text file as text", async ({ page }) => {
    await openDocument(page, "text", Buffer.from("<b>Größe</b>"));

    await expect(page.locator("pre")).toHaveText("<b>Größe</b>");
});

test("refuses requests to the network", async ({ page }) => {
    await openDocument(page, "text", Buffer.from("text"));
    const violatedDirectives = await page.evaluateHandle(() => {
        const directives: string[] = [];
        addEventListener("securitypolicyviolation", (event) =>
            directives.push(event.effectiveDirective),
        );
        return directives;
    });

    await page.evaluate((url) => {
        new Image().src = url;
        return Promise.allSettled([fetch(url), new FontFace("remote", `url(${url})`).load()]);
    }, getTestServerUrl());

    await expect
        .poll(() => violatedDirectives.jsonValue())
        .toEqual(expect.arrayContaining(["connect-src", "font-src", "img-src"]));
});

test("passes a link to the app instead of navigating", async ({ page }) => {
    const url = getTestServerUrl();
    const odt = await createOpenDocument(`<text:a xlink:href="${url}">Intranet</text:a>`);
    const { messages } = await openDocument(page, "odt", odt);

    await page.getByRole("link", { name: "Intranet" }).click();

    await expect.poll(() => messages).toContainEqual({ type: "link", url });
    expect(page.url()).toBe("about:blank");
});
