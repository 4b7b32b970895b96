import { readStoredMessages } from "@kontor/testing/stored-messages";

import { createChannel, getMessage, openConversation, sendMessage } from "../support/chat-actions";
import { expect, test } from "../support/fixtures";

test("a member reads a message whose database row holds only ciphertext", async ({
    createSignedInMember,
}) => {
    const marek = await createSignedInMember({ displayName: "Marek Kowalski" });
    const anna = await createSignedInMember({ displayName: "Anna Lindqvist" });
    await createChannel(anna.page, "handover", [marek], { e2e: true });

    await sendMessage(anna.page, "hello");

    await expect(marek.page.getByText("Encrypted message")).toBeVisible();
    await openConversation(marek.page, "handover");
    await expect(getMessage(marek.page, "hello")).toBeVisible();
    expect(await readStoredMessages(anna)).toEqual([
        {
            ciphertext: expect.any(String),
            encryptedBody: null,
            revealedText: expect.not.stringContaining("hello"),
        },
    ]);
});
