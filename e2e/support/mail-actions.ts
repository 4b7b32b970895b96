import type { FrameLocator, Page } from "@playwright/test";

async function openMailbox(page: Page): Promise<void> {
    await page.getByRole("tab", { name: /^More/ }).click();
    await page.getByRole("button", { name: /^Mail/ }).click();
}

/** Opens a message of the inbox and returns the frame of its body. */
export async function openMail(page: Page, subject: string): Promise<FrameLocator> {
    await openMailbox(page);
    await page.getByRole("button", { name: subject }).click();
    return page.getByTitle("Message", { exact: true }).contentFrame();
}
