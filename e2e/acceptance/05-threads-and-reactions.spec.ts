import {
    createChannel,
    getMessage,
    openConversation,
    openMessageMenu,
    sendMessage,
} from "../support/chat-actions";
import { expect, test } from "../support/fixtures";

const QUESTION = "Who takes the 10:00 round?";

test("the parent shows a thread reply and a reaction", async ({ createSignedInMember }) => {
    const anna = await createSignedInMember({ displayName: "Anna Lindqvist" });
    const marek = await createSignedInMember({ displayName: "Marek Kowalski" });
    await createChannel(anna.page, "handover", [marek]);
    await sendMessage(anna.page, QUESTION);
    await openConversation(marek.page, "handover");

    const menu = await openMessageMenu(marek.page, QUESTION);
    await menu.getByRole("button", { name: "Reply in thread" }).click();
    await expect(marek.page.getByRole("heading", { name: "Thread" })).toBeVisible();
    await sendMessage(marek.page, "I do");
    await marek.page.getByRole("button", { name: "Back" }).click();
    await openMessageMenu(marek.page, QUESTION);
    await menu.getByRole("checkbox", { name: "👍" }).click();

    for (const { page } of [anna, marek]) {
        await expect(getMessage(page, QUESTION).getByText("1 reply")).toBeVisible();
        await expect(getMessage(page, QUESTION).getByText("👍 1")).toBeVisible();
    }
});
