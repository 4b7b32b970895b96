import type { Page } from "@playwright/test";

import { openMoreRows } from "../support/actions";
import { expect, test } from "../support/fixtures";

async function pressPanelButton(page: Page, name: string) {
    await page.getByRole("button", { name: "Preview controls" }).click();
    await page.getByRole("button", { name }).click();
    await expect(page.getByRole("region", { name: "Key service" })).toContainText(
        name.startsWith("Revoke") ? "Revoked." : "Restored.",
    );
    await page.getByRole("button", { name: "Back to the app" }).click();
}

test("a revoked key stops an upload until it is restored", async ({ createSignedInMember }) => {
    const { page } = await createSignedInMember({ role: "admin" });

    await test.step("the admin connects the key", async () => {
        await openMoreRows(page, "Admin", "Manage key", "Use your own key");
        await page.getByRole("textbox", { name: "Key service address" }).fill("vault.example");
        await page.getByRole("textbox", { name: "Key reference" }).fill("klinikum-nord");
        await page.getByRole("textbox", { name: "Access token" }).fill("kontor-dev-token");
        await page.getByRole("button", { name: "Test and connect" }).click();
        await expect(page.getByText("Your key is connected")).toBeVisible();
        await page.getByRole("button", { exact: true, name: "Back" }).click();
    });

    await test.step("an upload fails after the revocation", async () => {
        await pressPanelButton(page, "Revoke the key");
        await page.getByRole("tab", { name: /^Drive/ }).click();
        await page.getByRole("button", { exact: true, name: "Add" }).click();
        const chooser = page.waitForEvent("filechooser");
        await page.getByText("Choose files").click();
        await (
            await chooser
        ).setFiles({ buffer: Buffer.from("Rota"), mimeType: "text/plain", name: "Rota.txt" });
        await expect(page.getByText("Organisation key unavailable").first()).toBeVisible();
    });

    await test.step("Admin shows the status", async () => {
        await page.getByRole("tab", { name: /^More/ }).click();
        await expect(page.getByText("Unreachable", { exact: true })).toBeVisible();
    });

    await test.step("the upload resumes after the key is restored", async () => {
        await pressPanelButton(page, "Restore the key");
        await page.getByRole("button", { name: "Verify now" }).click();
        await expect(page.getByText("Active", { exact: true })).toBeVisible();
        await page.getByRole("tab", { name: /^Drive/ }).click();
        await expect(page.getByRole("button", { name: /^Rota\.txt/ })).toBeVisible();
    });
});
