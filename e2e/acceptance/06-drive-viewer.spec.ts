import type { Page } from "@playwright/test";

import { expect, test } from "../support/fixtures";

async function uploadAndOpen(page: Page, fileName: string): Promise<void> {
    await page.getByRole("tab", { name: "Drive" }).click();
    await page.getByRole("button", { exact: true, name: "Add" }).click();
    const fileChooser = page.waitForEvent("filechooser");
    await page.getByRole("button", { name: "Choose files" }).click();
    await (await fileChooser).setFiles(`server/dev/seed/files/${fileName}`);
    await page.getByRole("button", { name: `Options for ${fileName}` }).waitFor();
    await page.getByRole("button").filter({ hasText: fileName }).click();
}

test("a PDF in Drive is rendered in the app", async ({ createSignedInMember }) => {
    const { page } = await createSignedInMember();

    await uploadAndOpen(page, "quality-report.pdf");

    const firstPage = page.getByTitle("quality-report.pdf").contentFrame().locator("#page-1");
    await expect(firstPage.locator("canvas")).toBeVisible();
    await expect(firstPage).toContainText("Quality report");
    await expect(page.getByText(/^1 of \d+$/)).toBeVisible();
    await expect(page.getByRole("dialog", { name: "Open with" })).toBeHidden();
});

test("a zip in Drive opens the system chooser", async ({ createSignedInMember }) => {
    const { page } = await createSignedInMember();

    await uploadAndOpen(page, "floor-plans.zip");

    await expect(page.getByRole("dialog", { name: "Open with" })).toContainText("floor-plans.zip");
});
