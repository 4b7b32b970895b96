import { expect, test } from "../support/fixtures";

test("an assigned task shows under Mine, moves to in progress and is audited", async ({
    createSignedInMember,
}) => {
    const anna = await createSignedInMember({ displayName: "Anna", role: "admin" });
    const marek = await createSignedInMember({ displayName: "Marek" });
    for (const { page } of [anna, marek]) {
        await page.getByRole("tab", { name: /^More/ }).click();
        await page.getByRole("button", { name: /^Tasks/ }).click();
    }
    await anna.page.getByRole("radio", { name: "Team" }).click();

    await anna.page.getByRole("button", { name: "New task" }).first().click();
    await anna.page.getByRole("textbox", { name: "Title" }).fill("Order pumps");
    await anna.page.getByRole("button", { name: /^Assignee/ }).click();
    await anna.page.getByRole("button", { name: /^Marek/ }).click();
    await anna.page.getByRole("button", { name: "Save" }).click();

    await expect(marek.page.getByRole("radio", { name: "Mine" })).toBeChecked();
    const row = marek.page.getByRole("button", { name: /^Order pumps/ });
    await row.dragTo(row, {
        sourcePosition: { x: 80, y: 25 },
        steps: 10,
        targetPosition: { x: 240, y: 25 },
    });

    await expect(marek.page.getByRole("heading", { name: "In progress · 1" })).toBeVisible();
    await expect(anna.page.getByRole("heading", { name: "In progress · 1" })).toBeVisible();

    await anna.page.getByRole("button", { name: "Back", exact: true }).click();
    await anna.page.getByRole("button", { name: /^Admin/ }).click();
    await anna.page.getByRole("button", { name: /^Audit log/ }).click();
    await expect(anna.page.getByText("task.assign")).toBeVisible();
});
