import { text } from "node:stream/consumers";

import { openMoreRows } from "../support/actions";
import { expect, test } from "../support/fixtures";

test("filters the audit log by user", async ({ createSignedInMember }) => {
    await createSignedInMember({ displayName: "Marek" });
    const { page } = await createSignedInMember({ displayName: "Anna", role: "admin" });

    await openMoreRows(page, "Admin", "Audit log", "Any user");
    await page
        .getByRole("dialog")
        .getByRole("button", { name: /^Marek/ })
        .click();

    await expect(page.getByText(/ signed in$/)).toHaveText(["Marek signed in"]);
});

test("exports the audit log as CSV", async ({ createSignedInMember }) => {
    const { email, id, page } = await createSignedInMember({ displayName: "Jörg", role: "admin" });
    const download = page.waitForEvent("download");

    await openMoreRows(page, "Admin", "Audit log", "Export as CSV");

    expect(await text(await (await download).createReadStream())).toContain(
        `auth.sign_in,${id},Jörg,${email}`,
    );
});

test("tells a member that the audit log is for admins", async ({ createSignedInMember }) => {
    const { page } = await createSignedInMember();

    await page.goto("/admin/audit");

    await expect(page.getByText("For admins only")).toBeVisible();
});
