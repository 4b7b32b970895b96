import type { Page } from "@playwright/test";

import { confirmDialog, openMoreRows } from "../support/actions";
import { expect, test } from "../support/fixtures";

async function openProvider(page: Page, buttonName: string) {
    const popup = page.waitForEvent("popup");
    await page.getByRole("button", { name: buttonName }).click();
    return popup;
}

async function startSignIn(page: Page, email: string) {
    await page.getByRole("textbox", { name: "Work e-mail" }).fill(email);
    await page.getByRole("button", { name: "Continue" }).click();
    return openProvider(page, "Continue with single sign-on");
}

async function submitProviderLogin(provider: Page) {
    await provider.getByLabel("Password").fill("kontor-dev-password");
    await provider.getByRole("button", { name: "Sign in" }).click();
}

test("an admin tests the provider and switches SSO on", async ({ createSignedInMember }) => {
    const { page } = await createSignedInMember({ role: "admin" });
    await openMoreRows(page, "Admin", "Single sign-on", "Set up single sign-on");
    await page.getByRole("textbox", { name: "Issuer URL" }).fill("http://login.example");
    await page.getByRole("textbox", { name: "Client ID" }).fill("kontor");
    await page.getByRole("textbox", { name: "Client secret" }).fill("kontor-dev-secret");

    await submitProviderLogin(await openProvider(page, "Test sign-in"));
    await page.getByRole("switch", { name: /^Use single sign-on/ }).click();
    await confirmDialog(page, "Switch on");

    await expect(page.getByRole("switch", { name: /^Use single sign-on/ })).toBeChecked();
});

test("the provider asks again after a sign-in and a sign-out", async ({ openApp, org }) => {
    const { email } = await org.createMember();
    await org.enableSso();
    const page = await openApp();
    await submitProviderLogin(await startSignIn(page, email));
    await openMoreRows(page, "Settings", "Sign out");
    await confirmDialog(page, "Sign out");

    const provider = await startSignIn(page, email);

    await expect(provider.getByLabel("Password")).toBeVisible();
});
