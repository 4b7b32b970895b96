import { readStoredMessages } from "@kontor/testing/stored-messages";
import { createTestOrg } from "@kontor/testing/test-org";
import { waitUntil } from "@kontor/testing/wait-until";
import { screen } from "@testing-library/react-native";

import { renderConversation, sendMessage } from "../../../../test/chat-fixtures";
import { pressButton, pressControl, pressText } from "../../../../test/interactions";
import { renderApp, signInOtherDevice } from "../../../../test/render-app";

/** Marek has written before Anna's device joins. Sofia has no device. */
async function renderEncryptedConversation() {
    const org = await createTestOrg();
    const anna = await org.createMember({ displayName: "Anna Lindqvist" });
    const marek = await org.createMember({ displayName: "Marek Kowalski" });
    const sofia = await org.createMember({ displayName: "Sofia Duarte" });
    const { chat } = (await signInOtherDevice(marek)).session.services;
    const channelId = await chat.channels.createChannel({
        e2e: true,
        memberIds: [anna.id, sofia.id],
        name: "handover",
    });
    await chat.e2e.updateGroup(channelId);
    await chat.messages.sendMessage({ body: "earlier", channelId });
    await waitUntil(async () => (await readStoredMessages(marek)).length > 0);
    await renderConversation(anna);
    await screen.findByText(/^Earlier messages were encrypted before this device joined/);
    return { marek };
}

it("names the member who cannot read along", async () => {
    await renderEncryptedConversation();

    expect(await screen.findByText(/^Sofia Duarte has no device here yet/)).toBeOnTheScreen();
});

it("holds a message for the new device of a verified member", async () => {
    const { marek } = await renderEncryptedConversation();
    await pressButton("Details");
    await pressButton(/Devices and fingerprints/);
    await pressButton("Mark as verified");
    await screen.findByText("Verified");
    await pressButton("Back");
    await pressButton("Back");

    await signInOtherDevice(marek);
    await screen.findByText(/^Marek Kowalski has a new device/);
    await sendMessage("held");

    expect(await screen.findByText(/once you accept the new device/)).toBeOnTheScreen();
});

it("presets a new channel from the default that an admin switched on", async () => {
    await renderApp(await (await createTestOrg()).createMember({ role: "admin" }));
    await pressControl("tab", /More/);
    await pressButton(/^\W*Admin/);
    await pressControl("switch", /Encrypt new channels/);
    await screen.findByRole("switch", { checked: true, name: /Encrypt new channels/ });

    await pressControl("tab", /Chat/);
    await pressText("New conversation");
    await pressButton(/New channel/);

    expect(await screen.findByRole("switch", { name: /End-to-end encryption/ })).toBeChecked();
});
