import type { Page } from "@playwright/test";

import { expect, test } from "../support/fixtures";

async function pickValue(page: Page, label: string, value: string): Promise<void> {
    await page.getByRole("button", { name: label }).click();
    const picker = page.getByRole("dialog", { name: label });
    await picker.getByLabel(label).fill(value);
    await picker.getByRole("button", { name: "Done" }).click();
}

test("an event for tomorrow at 10:00 appears in the device calendar", async ({
    createSignedInMember,
}) => {
    const { page } = await createSignedInMember();
    const tomorrow = await page.evaluate(() => {
        const date = new Date();
        date.setDate(date.getDate() + 1);
        return date.toLocaleDateString("sv");
    });
    await page.getByRole("tab", { name: "Calendar" }).click();
    await page.getByRole("button", { name: "New event" }).click();

    await page.getByRole("textbox", { name: "Title" }).fill("Ward round");
    await pickValue(page, "Start date", tomorrow);
    await pickValue(page, "Start time", "10:00");
    const syncSwitch = page.getByRole("switch", { name: "Sync to device calendar" });
    await syncSwitch.click();
    await expect(syncSwitch).toBeChecked();
    await page.getByRole("button", { name: "Save" }).click();

    await page.getByRole("button", { name: "Preview controls" }).click();
    const deviceCalendar = page.getByRole("region", { name: "Device calendar" });
    await expect(deviceCalendar.getByRole("listitem")).toHaveText([`${tomorrow} 10:00 Ward round`]);
});
