import { createTestOrg } from "@kontor/testing/test-org";
import { screen } from "@testing-library/react-native";

import { fillField, pressButton, pressControl } from "../../../test/interactions";
import { renderApp, signInOtherDevice } from "../../../test/render-app";

const TOKEN = "kontor-dev-token";

async function openAdmin({ hasOwnKey = false } = {}) {
    const admin = await (await createTestOrg()).createMember({ role: "admin" });
    if (hasOwnKey) {
        const { session } = await signInOtherDevice(admin);
        const key = { keyRef: "transit/keys/test", serviceUrl: "https://vault.example" };
        await session.api.connectOrgKey({ ...key, token: TOKEN });
    }
    await renderApp(admin);
    await pressControl("tab", /^More/);
    await pressButton(/^\W*Admin/);
}

async function openSsoSignIn() {
    const org = await createTestOrg();
    const { email } = await org.createMember();
    await org.enableSso();
    const app = await renderApp();
    await fillField("Work e-mail", email);
    await pressButton("Continue");
    return app;
}

it("connects a key that is entered by host and name", async () => {
    await openAdmin();
    await pressButton("Manage key");
    await pressButton(/Use your own key/);

    await fillField("Key service address", " vault.example ");
    await fillField("Key reference", "test");
    await fillField("Access token", TOKEN);
    await pressButton("Test and connect");

    expect(await screen.findByText("transit/keys/test")).toBeOnTheScreen();
});

it("shows that the key service refused a new token", async () => {
    await openAdmin({ hasOwnKey: true });
    await pressButton("Manage key");
    await pressButton(/Replace token/);

    await fillField("New access token", "wrong");
    await pressButton("Test and save");

    expect(await screen.findByText(/refused the token/)).toBeOnTheScreen();
});

it("returns to the managed key after a confirmation", async () => {
    await openAdmin({ hasOwnKey: true });
    await pressButton("Manage key");

    await pressButton("Return to the managed key");
    await pressButton("Use managed key");

    expect(await screen.findByText("Managed key")).toBeOnTheScreen();
});

it("offers the SSO switch after a test sign-in", async () => {
    await openAdmin();
    await pressButton(/Single sign-on/);
    await pressButton("Set up single sign-on");

    await fillField("Issuer URL", "http://login.example");
    await fillField("Client ID", "kontor");
    await fillField("Client secret", "kontor-dev-secret");
    await pressButton("Test sign-in");

    expect(await screen.findByRole("switch", { name: /Use single sign-on/ })).not.toBeChecked();
});

it("signs in with SSO after a cancelled attempt", async () => {
    const { platform } = await openSsoSignIn();
    jest.spyOn(platform.authSession, "authorize").mockResolvedValueOnce(null);
    await pressButton("Continue with single sign-on");
    await screen.findByText("The sign-in was cancelled or refused.");

    await pressButton("Continue with single sign-on");

    expect(await screen.findByRole("tab", { name: "Chat" })).toBeOnTheScreen();
});
