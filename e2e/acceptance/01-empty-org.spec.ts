import { expect, test } from "../support/fixtures";

test("a new member of an empty org sees that there are no conversations", async ({
    createSignedInMember,
}) => {
    const { page } = await createSignedInMember();

    await page.getByRole("tab", { name: "Chat" }).click();

    await expect(page.getByText("No conversations yet")).toBeVisible();
});
