import { joinCall, openCallLink, startCall } from "../support/calls";
import { expect, test } from "../support/fixtures";

test("the 51st person who joins sees that the call is full", async ({
    createSignedInMember,
    request,
    serverUrl,
}) => {
    const [anna, marek] = await Promise.all([createSignedInMember(), createSignedInMember()]);
    const link = await startCall(anna.page, serverUrl);
    const callPath = new URL(anna.page.url()).pathname;
    await joinCall(anna.page);
    await expect(anna.page.getByText(/ · 1 of 50/)).toBeVisible();
    await request.post(`${serverUrl}/dev${callPath}/simulated-guests`, { failOnStatusCode: true });
    await expect(anna.page.getByText(/ · 50 of 50/)).toBeVisible();

    await openCallLink(marek.page, link);
    await joinCall(marek.page);

    await expect(marek.page.getByText("Call is full (50)", { exact: true })).toBeVisible();
});
