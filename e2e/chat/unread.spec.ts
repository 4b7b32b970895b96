import { randomUUID } from "node:crypto";

import { signInTestClient } from "@kontor/testing/test-client";

import { createChannel, openConversation } from "../support/chat-actions";
import { expect, test } from "../support/fixtures";

const MESSAGE_COUNT = 110;

test("a jump leaves the first of many unread messages for the newest", async ({
    createSignedInMember,
    org,
}) => {
    const [{ page }, marek] = await Promise.all([createSignedInMember(), org.createMember()]);
    await createChannel(page, "handover", [marek]);
    const channelId = new URL(page.url()).pathname.replace("/channels/", "");
    await page.getByRole("button", { name: "Back" }).click();
    const sender = await signInTestClient(marek);
    await Promise.all(
        Array.from({ length: MESSAGE_COUNT }, (_value, index) =>
            sender.session.realtime.request("message:send", {
                body: `Note ${index + 1}`,
                channelId,
                id: randomUUID(),
            }),
        ),
    );
    await sender.close();
    await page.getByText(`Note ${MESSAGE_COUNT}`).waitFor();
    await openConversation(page, "handover");
    await expect(page.getByText("Note 1", { exact: true })).toBeInViewport();

    await page.getByRole("button", { name: "Jump to latest" }).click();

    await expect(page.getByText(`Note ${MESSAGE_COUNT}`, { exact: true })).toBeInViewport();
});
