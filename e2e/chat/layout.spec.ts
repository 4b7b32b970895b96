import type { Locator } from "@playwright/test";

import { createChannel, getMessage, sendMessage } from "../support/chat-actions";
import { expect, test } from "../support/fixtures";

const LONG_NAME = "interdisciplinary-tumour-board-preparation-and-follow-up";

async function getBounds(locator: Locator) {
    return (await locator.boundingBox()) ?? { height: NaN, y: NaN };
}

test("a conversation keeps its layout as it grows", async ({ createSignedInMember }) => {
    const { page } = await createSignedInMember();
    await createChannel(page, LONG_NAME, []);

    await test.step("the placeholder with a long name has one line", async () => {
        const { height } = await getBounds(page.getByText(`Message #${LONG_NAME}`));
        expect(height).toBeLessThan(30);
        await page.getByRole("textbox", { name: LONG_NAME }).click();
    });

    await test.step("the first message follows the introduction", async () => {
        await sendMessage(page, "First");
        const introduction = await getBounds(page.getByTestId("history-start"));
        const message = await getBounds(getMessage(page, "First"));
        expect(message.y - introduction.y - introduction.height).toBeLessThan(60);
    });

    await test.step("more than a screen of messages opens at the newest", async () => {
        for (const text of ["A", "B", "C"]) await sendMessage(page, `${text}\n`.repeat(30));
        await sendMessage(page, "Newest");
        await expect(getMessage(page, "Newest")).toHaveText(/Newest$/);
        await page.reload();
        await expect(getMessage(page, "Newest")).toBeInViewport();
    });
});
