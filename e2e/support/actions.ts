import type { TestMember } from "@kontor/testing/test-org";
import type { Page } from "@playwright/test";

/** Completes both steps of the sign-in screen, without waiting for the result. */
export async function submitSignIn(
    page: Page,
    { email, password }: Pick<TestMember, "email" | "password">,
): Promise<void> {
    await page.getByRole("textbox", { name: "Work e-mail" }).fill(email);
    await page.getByRole("button", { name: "Continue" }).click();
    await page.getByRole("textbox", { name: "Password" }).fill(password);
    await page.getByRole("button", { name: "Sign in", exact: true }).click();
}

export async function setAirplaneMode(page: Page, isEnabled: boolean): Promise<void> {
    await setPanelSwitch(page, "Airplane mode", isEnabled);
}

export async function setPanelSwitch(page: Page, name: string, isEnabled: boolean): Promise<void> {
    await page.getByRole("button", { name: "Preview controls" }).click();
    await page.getByRole("switch", { name }).setChecked(isEnabled);
    await page.getByRole("button", { name: "Back to the app" }).click();
}

/** Opens the More tab, then presses the rows that start with each of `rowTitles`. */
export async function openMoreRows(page: Page, ...rowTitles: string[]): Promise<void> {
    await page.getByRole("tab", { name: /^More/ }).click();
    for (const title of rowTitles) {
        await page.getByRole("button", { name: new RegExp(`^${title}`) }).click();
    }
}

export async function confirmDialog(page: Page, buttonLabel: string): Promise<void> {
    await page.getByRole("alertdialog").getByRole("button", { name: buttonLabel }).click();
}
