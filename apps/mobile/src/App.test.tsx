import { createTestOrg } from "@kontor/testing/test-org";
import { screen, waitForElementToBeRemoved } from "@testing-library/react-native";

import { renderApp, signInOtherDevice } from "../test/render-app";

it("opens the tabs when the device has a session", async () => {
    const org = await createTestOrg();

    await renderApp(await org.createMember());

    expect(await screen.findByRole("tab", { name: "Chat" })).toBeOnTheScreen();
});

it("leaves the tabs when the member is deactivated", async () => {
    const org = await createTestOrg();
    const adminDevice = await signInOtherDevice(await org.createMember({ role: "admin" }));
    const member = await org.createMember();
    await renderApp(member);
    await screen.findByRole("tab", { name: "Chat" });

    await Promise.all([
        waitForElementToBeRemoved(() => screen.getByRole("tab", { name: "Chat" })),
        adminDevice.session.api.deactivateMember(member.id),
    ]);

    expect(screen.queryByRole("tab")).toBeNull();
});
