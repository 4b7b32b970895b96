import { setAirplaneMode } from "../support/actions";
import { createChannel, getMessage, openConversation, sendMessage } from "../support/chat-actions";
import { expect, test } from "../support/fixtures";

test("a message sent in airplane mode delivers once", async ({ createSignedInMember }) => {
    const anna = await createSignedInMember({ displayName: "Anna Lindqvist" });
    const marek = await createSignedInMember({ displayName: "Marek Kowalski" });
    await createChannel(anna.page, "handover", [marek]);
    await openConversation(marek.page, "handover");
    const sentMessage = getMessage(anna.page, "On my way");

    await test.step("it shows Sending… while offline", async () => {
        await setAirplaneMode(anna.page, true);
        await sendMessage(anna.page, "On my way");
        await expect(sentMessage).toContainText("Sending…");
    });

    await test.step("it is still queued after an app restart", async () => {
        await anna.page.reload();
        await expect(sentMessage).toContainText("Sending…");
        await expect(getMessage(marek.page, "On my way")).toHaveCount(0);
    });

    await test.step("it arrives once after reconnecting", async () => {
        await setAirplaneMode(anna.page, false);
        await expect(sentMessage).not.toContainText("Sending…");
        // Delivery is ordered, so a duplicate would arrive before this later message.
        await sendMessage(anna.page, "Arrived");
        await expect(getMessage(marek.page, "Arrived")).toBeVisible();
        await expect(getMessage(marek.page, "On my way")).toHaveCount(1);
        await expect(sentMessage).toHaveCount(1);
    });
});
