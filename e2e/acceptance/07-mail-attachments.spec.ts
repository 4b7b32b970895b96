import { deliverMail } from "@kontor/testing/mail";

import { createWavFixture } from "../../server/dev/fixtures/audio";
import { expect, test } from "../support/fixtures";
import { openMail } from "../support/mail-actions";

test("plays the audio attachment of a message that arrived by SMTP", async ({
    createSignedInMember,
}) => {
    const member = await createSignedInMember();
    const content = createWavFixture(60).toString("base64");
    await deliverMail(member, {
        attachments: [{ content, filename: "Dictation.wav" }],
        subject: "Board notes",
        text: "The recording is attached.",
    });
    await openMail(member.page, "Board notes");

    await member.page.getByRole("button", { name: /^Dictation\.wav/ }).click();

    await expect(member.page.getByRole("button", { name: "Pause" })).toBeVisible();
    // The duration reads 01:00, and the hidden mail screens show times of day.
    const elapsedTime = member.page.getByText(/^00:(0[2-9]|[1-5]\d)$/).filter({ visible: true });
    await expect(elapsedTime).toBeVisible();
});
