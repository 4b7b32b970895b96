import { createTestOrg } from "@kontor/testing/test-org";
import { screen } from "@testing-library/react-native";

import { createTestChannel, renderConversation } from "../../../../test/chat-fixtures";
import { fillField, pressButton, pressControl } from "../../../../test/interactions";
import { signInOtherDevice } from "../../../../test/render-app";

/** Opens the details of a channel that the member created with Marek but without Sofia. */
async function renderOwnChannelDetails() {
    const org = await createTestOrg();
    const creator = await org.createMember();
    const marek = await org.createMember({ displayName: "Marek Kowalski" });
    await org.createMember({ displayName: "Sofia Duarte" });
    const { session } = await signInOtherDevice(creator);
    await session.api.createChannel({ memberIds: [marek.id], name: "handover" });
    await renderConversation(creator);
    await pressButton("Details");
    await screen.findByRole("button", { name: /Rename channel/ });
}

it("renames a channel without the typed # and spaces", async () => {
    await renderOwnChannelDetails();
    await pressButton(/Rename channel/);
    await fillField("Name", " #night-shift ");

    await pressButton("Save");

    expect(await screen.findByRole("heading", { name: "night-shift" })).toBeOnTheScreen();
});

it("adds a member", async () => {
    await renderOwnChannelDetails();
    await pressButton(/Add members/);
    await pressControl("checkbox", /Sofia Duarte/);

    await pressButton("Add");

    expect(await screen.findByText("Members · 3")).toBeOnTheScreen();
});

it("removes a member after confirmation", async () => {
    await renderOwnChannelDetails();
    await pressButton(/Marek Kowalski/);
    await pressButton(/Remove from channel/);

    await pressButton("Remove");

    expect(await screen.findByText("Members · 1")).toBeOnTheScreen();
});

it("mutes a channel", async () => {
    await renderConversation((await createTestChannel()).anna);
    await pressButton("Details");
    await screen.findByText("Marek Kowalski");

    await pressControl("switch", /Mute/);

    expect(await screen.findByRole("switch", { checked: true })).toBeOnTheScreen();
});
