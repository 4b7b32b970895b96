import { text } from "node:stream/consumers";

import { openMoreRows } from "../support/actions";
import { expect, test } from "../support/fixtures";

test("an invited colleague joins with the link from the admin's CSV", async ({
    createSignedInMember,
    openApp,
    org,
    serverUrl,
}) => {
    const admin = await createSignedInMember({ role: "admin" });
    await openMoreRows(admin.page, "Admin", "Members", "Invite members");
    await admin.page.getByRole("textbox", { name: "E-mail addresses" }).fill(`Ines@${org.domain}`);
    await admin.page.getByRole("button", { name: "Invite", exact: true }).click();
    const download = admin.page.waitForEvent("download");
    await admin.page.getByRole("button", { name: "Export as CSV" }).click();
    const csv = await text(await (await download).createReadStream());
    // The test server listens on a port that its PUBLIC_URL does not name.
    const link = `${serverUrl}${/\/invite#[\w-]+/.exec(csv)?.[0] ?? ""}`;

    const page = await openApp();
    await page.getByRole("button", { name: "I have an invitation" }).click();
    await page.getByRole("textbox", { name: "Invitation link" }).fill(link);
    await page.getByRole("button", { name: "Continue" }).click();
    await page.getByRole("button", { name: "Use this server" }).click();
    await page.getByRole("textbox", { name: "Full name" }).fill("Ines Moreau");
    await page.getByRole("textbox", { name: "Password" }).fill("a new long password");
    await page.getByRole("button", { name: `Join ${org.name}` }).click();

    await expect(page.getByText("No conversations yet")).toBeVisible();
});

test("a deep link with an unknown token explains the refusal", async ({ openApp }) => {
    const page = await openApp("/invite?token=unknown");

    await page.getByRole("button", { name: "Use this server" }).click();

    await expect(page.getByRole("alert")).toContainText("This invitation has expired");
});
