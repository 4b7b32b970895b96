import { createTestOrg } from "@kontor/testing/test-org";
import { screen } from "@testing-library/react-native";

import { fillField, pressButton } from "../../../test/interactions";
import { renderApp, signInOtherDevice } from "../../../test/render-app";
import { submitCredentials } from "../../../test/sign-in";

it("signs in with an address that has capitals and spaces", async () => {
    const member = await (await createTestOrg()).createMember();
    await renderApp();

    await submitCredentials(` ${member.email.toUpperCase()} `, member.password);

    expect(await screen.findByRole("tab", { name: "Chat" })).toBeOnTheScreen();
});

it("shows that no organisation has the domain", async () => {
    await renderApp();

    await fillField("Work e-mail", "anna@unknown.example");
    await pressButton("Continue");

    expect(await screen.findByText("No organisation found")).toBeOnTheScreen();
});

it("shows that the password is wrong", async () => {
    const member = await (await createTestOrg()).createMember();
    await renderApp();

    await submitCredentials(member.email, "wrong");

    expect(
        await screen.findByText("The e-mail address or password is incorrect."),
    ).toBeOnTheScreen();
});

it("refuses a server address that does not answer", async () => {
    const { setOnline } = await renderApp();
    await pressButton(/^Change server/);
    await setOnline(false);

    await pressButton("Save");

    expect(await screen.findByText(/^Can’t reach the server/)).toBeOnTheScreen();
});

it("explains that the device was signed out remotely", async () => {
    const member = await (await createTestOrg()).createMember();
    const { api } = (await signInOtherDevice(member)).session;
    await renderApp(member);
    await screen.findByRole("tab", { name: "Chat" });

    async function revokeNewestDevice() {
        const { data } = await api.listDevices(member.id, { limit: 1 });
        await Promise.all(data.items.map((device) => api.revokeDevice(device.id)));
    }
    const [notice] = await Promise.all([
        screen.findByText(/signed out remotely/),
        revokeNewestDevice(),
    ]);

    expect(notice).toBeOnTheScreen();
});
