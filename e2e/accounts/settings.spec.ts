import type { Page } from "@playwright/test";

import { confirmDialog, openMoreRows, setPanelSwitch } from "../support/actions";
import { expect, test } from "../support/fixtures";

async function enableAppLock(page: Page) {
    await openMoreRows(page, "Settings");
    await page.getByRole("switch", { name: "App lock" }).click();
    await expect(page.getByRole("switch", { name: "App lock" })).toBeChecked();
}

async function submitNewPassword(page: Page, currentPassword: string) {
    await page.getByRole("textbox", { name: "Current password" }).fill(currentPassword);
    await page.getByRole("textbox", { name: "New password" }).fill("a new long password");
    await page.getByRole("button", { name: "Save" }).click();
}

test("shows a changed name in More", async ({ createSignedInMember }) => {
    const { page } = await createSignedInMember({ displayName: "Anna Lindqvist" });
    await openMoreRows(page);
    await page.getByRole("button", { name: "Anna Lindqvist" }).click();

    await page.getByRole("textbox", { name: "Full name" }).fill("Anna Berg");
    await page.getByRole("button", { name: "Save" }).click();

    await expect(page.getByRole("button", { name: "Anna Berg" })).toBeVisible();
});

test("applies a language at once", async ({ createSignedInMember }) => {
    const { page } = await createSignedInMember();
    await openMoreRows(page, "Settings", "Language");

    await page.getByRole("radio", { name: "Deutsch" }).click();

    await expect(page.getByRole("heading", { name: "Einstellungen" })).toBeVisible();
});

test("asks another device to sign in after a password change", async ({
    createSignedInMember,
    signIn,
}) => {
    const { page, ...member } = await createSignedInMember();
    const otherPage = await signIn(member);
    await openMoreRows(page, "Settings", "Change password");

    await submitNewPassword(page, member.password);

    await expect(otherPage.getByText("Your session has ended.")).toBeVisible();
});

test("returns to Sign-in after signing out", async ({ createSignedInMember }) => {
    const { page } = await createSignedInMember();

    await openMoreRows(page, "Settings", "Sign out");
    await confirmDialog(page, "Sign out");

    await expect(page.getByRole("textbox", { name: "Work e-mail" })).toBeVisible();
});

test("shows a profile photo to a colleague", async ({ createSignedInMember }) => {
    const anna = await createSignedInMember({ displayName: "Anna Lindqvist" });
    const marek = await createSignedInMember();
    await marek.page.getByRole("button", { name: "New conversation" }).first().click();
    await openMoreRows(anna.page);
    await anna.page.getByRole("button", { name: "Anna Lindqvist" }).click();
    await anna.page.getByRole("button", { name: "Add photo" }).click();

    const fileChooser = anna.page.waitForEvent("filechooser");
    await anna.page.getByRole("button", { name: "Choose a photo" }).click();
    await (await fileChooser).setFiles("apps/mobile/assets/icon.png");

    await expect(marek.page.getByTestId("member-photo")).toBeVisible();
});

test("stays locked after a restart until the fingerprint is accepted", async ({
    createSignedInMember,
}) => {
    const { page } = await createSignedInMember();
    await enableAppLock(page);
    await setPanelSwitch(page, "Accept the fingerprint", false);

    await page.reload();
    await expect(page.getByRole("heading", { name: "Kontor is locked" })).toBeVisible();
    await expect(page.getByRole("tablist")).toBeHidden();
    await setPanelSwitch(page, "Accept the fingerprint", true);
    await page.getByRole("button", { name: "Unlock" }).click();

    await expect(page.getByRole("tablist")).toBeVisible();
});

test("hides a toast under the app lock", async ({ createSignedInMember }) => {
    const { page, password } = await createSignedInMember();
    await enableAppLock(page);
    await page.getByRole("button", { name: "Change password" }).click();
    await submitNewPassword(page, password);
    const toast = page.getByRole("status").filter({ hasText: "Password changed" });
    await toast.waitFor();

    await page.evaluate(() => {
        Object.defineProperty(document, "hidden", { value: true });
        window.dispatchEvent(new Event("visibilitychange"));
    });

    await expect(page.getByRole("tablist")).toBeHidden();
    // A retrying assertion would also pass when the toast times out.
    expect(await toast.all()).toEqual([]);
});

test("asks for an update when the server needs a newer app", async ({ createSignedInMember }) => {
    const { page } = await createSignedInMember();

    await page.route("**/server-info", (route) =>
        route.fulfill({ json: { hasPushGateway: false, minApiVersion: 1000 } }),
    );
    await page.reload();

    await expect(page.getByRole("heading", { name: "Update Kontor to continue" })).toBeVisible();
});
