import { createTestOrg } from "@kontor/testing/test-org";
import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { createTestChannel } from "../../test/chat-fixtures";
import { pressButton } from "../../test/interactions";
import { renderApp } from "../../test/render-app";
import { submitCredentials } from "../../test/sign-in";

it("opens the link that launched the app after sign-in", async () => {
    const { anna, channelId } = await createTestChannel();
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`kontor://channels/${channelId}`);
    await renderApp();

    await submitCredentials(anna.email, anna.password);

    expect(await screen.findByLabelText("Message #handover")).toBeOnTheScreen();
});

it("asks for a sign-out before it opens an invitation link", async () => {
    await renderApp(await (await createTestOrg()).createMember());
    await screen.findByText("No conversations yet");
    const openLink = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];

    const notice = screen.findByText("You’re already signed in");
    openLink?.({ url: "kontor://invite?server=https%3A%2F%2Fclinic.example&token=abc" });
    await notice;
    await pressButton(/Sign out/);
    await screen.findByRole("button", { name: "Cancel" });
    await pressButton("Sign out");

    expect(await screen.findByText("clinic.example")).toBeOnTheScreen();
});

it("opens a call link without a sign-in", async () => {
    const url = "kontor://call?server=https%3A%2F%2Fclinic.example&token=abc";
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);

    await renderApp();

    expect(await screen.findByText("clinic.example")).toBeOnTheScreen();
});
