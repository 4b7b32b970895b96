import type { TestMember } from "@kontor/testing/test-org";
import type { Locator, Page } from "@playwright/test";

import { expect } from "@playwright/test";

/** Starts at the chat list and ends in the new conversation. */
export async function createChannel(
    page: Page,
    name: string,
    members: TestMember[],
    { e2e = false } = {},
): Promise<void> {
    await page.getByRole("button", { name: "New conversation" }).first().click();
    await page.getByRole("button", { name: "New channel" }).click();
    await page.getByRole("textbox", { name: "Name" }).fill(name);
    await page.getByRole("switch", { name: "End-to-end encryption" }).setChecked(e2e);
    for (const { displayName } of members) {
        await page.getByRole("checkbox", { name: displayName }).check();
    }
    await page.getByRole("button", { name: "Create" }).click();
    await expect(page.getByRole("textbox", { name: `Message #${name}` })).toBeVisible();
}

export async function openConversation(page: Page, title: string): Promise<void> {
    await page.getByRole("button", { name: title }).click();
}

/** Sends `text` in the open conversation or thread. */
export async function sendMessage(page: Page, text: string): Promise<void> {
    await page.getByRole("textbox", { name: /^(Message |Reply in thread)/ }).fill(text);
    await page.getByRole("button", { name: "Send", exact: true }).click();
}

/** The message rows of the current screen that contain `text`. */
export function getMessage(page: Page, text: string): Locator {
    return page.getByTestId(/^(highlighted-)?message$/).filter({ hasText: text, visible: true });
}

/** Presses and holds a message until its menu opens. */
export async function openMessageMenu(page: Page, text: string): Promise<Locator> {
    const menu = page.getByRole("dialog");
    await getMessage(page, text).getByText(text).hover();
    await page.mouse.down();
    await expect(menu).toBeVisible();
    await page.mouse.up();
    return menu;
}
