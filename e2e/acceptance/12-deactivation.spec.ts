import type { Page } from "@playwright/test";

import { confirmDialog, openMoreRows, setAirplaneMode } from "../support/actions";
import { expect, test } from "../support/fixtures";

async function deactivateMember(adminPage: Page, displayName: string) {
    await openMoreRows(adminPage, "Admin", "Members", displayName, "Deactivate member");
    await confirmDialog(adminPage, "Deactivate");
    await adminPage.getByRole("button", { name: "Reactivate member" }).waitFor();
}

test("a member whom an admin deactivates returns to Sign-in", async ({ createSignedInMember }) => {
    const anna = await createSignedInMember({ role: "admin" });
    const peter = await createSignedInMember({ displayName: "Peter Roth" });

    await deactivateMember(anna.page, peter.displayName);

    await expect(
        peter.page.getByRole("heading", { name: "Sign in to your organisation" }),
    ).toBeVisible();
});

test("a member who was offline learns of the deactivation on reconnecting", async ({
    createSignedInMember,
}) => {
    const anna = await createSignedInMember({ role: "admin" });
    const peter = await createSignedInMember({ displayName: "Peter Roth" });
    await setAirplaneMode(peter.page, true);
    await deactivateMember(anna.page, peter.displayName);

    await setAirplaneMode(peter.page, false);

    await expect(peter.page.getByText("Your account was deactivated.")).toBeVisible();
});
