import { deliverMail } from "@kontor/testing/mail";

import { setPanelSwitch } from "./support/actions";
import { expect, test } from "./support/fixtures";

test("opens a mail from its notification", async ({ createSignedInMember }) => {
    const { page, ...member } = await createSignedInMember();
    await setPanelSwitch(page, "Allow notifications", true);

    await deliverMail(member, { subject: "Lab results", text: "Attached." });
    await page.getByRole("button", { name: "Mail from Francesca Bianchi" }).click();

    await expect(page.getByRole("heading", { name: "Lab results" })).toBeVisible();
});
