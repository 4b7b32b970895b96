import { confirmDialog, openMoreRows } from "../support/actions";
import { expect, test } from "../support/fixtures";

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

    await page.getByRole("textbox", { name: "Current password" }).fill(member.password);
    await page.getByRole("textbox", { name: "New password" }).fill("a new long password");
    await page.getByRole("button", { name: "Save" }).click();

    await expect(otherPage.getByText("Your session has ended.")).toBeVisible();
});

test("returns to Sign-in after signing out", async ({ createSignedInMember }) => {
    const { page } = await createSignedInMember();

    await openMoreRows(page, "Settings", "Sign out");
    await confirmDialog(page, "Sign out");

    await expect(page.getByRole("textbox", { name: "Work e-mail" })).toBeVisible();
});
