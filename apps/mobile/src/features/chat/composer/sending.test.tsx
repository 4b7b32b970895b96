import { MAX_MESSAGE_LENGTH } from "@kontor/client/chat";
import { screen, waitFor } from "@testing-library/react-native";

import {
    createTestChannel,
    enterMessage,
    renderConversation,
    sendMessage,
} from "../../../../test/chat-fixtures";
import { pressButton } from "../../../../test/interactions";

async function expectStoredBodies(
    { channelId, marekSession }: Awaited<ReturnType<typeof createTestChannel>>,
    expected: string[],
) {
    await waitFor(async () => {
        const { data } = await marekSession.api.listMessages(channelId);
        expect(data.items.map(({ body }) => body)).toEqual(expected);
    });
}

/** Anna sends offline, and Marek removes her from the channel before she reconnects. */
async function arrangeRefusedSend() {
    const channel = await createTestChannel();
    const { setOnline } = await renderConversation(channel.anna);
    await setOnline(false);
    await sendMessage("On my way");
    await screen.findByText("Sending…");
    await channel.marekSession.api.removeChannelMember(channel.channelId, channel.anna.id);
    await setOnline(true);
    await screen.findByText(/^Not sent/);
    return channel;
}

it("sends a message to the server", async () => {
    const channel = await createTestChannel();
    await renderConversation(channel.anna);

    await sendMessage("On my way");

    await expectStoredBodies(channel, ["On my way"]);
    expect(await screen.findByText("On my way")).toBeOnTheScreen();
    expect(screen.getByLabelText("Message #handover")).toHaveDisplayValue("");
});

it("shows Sending… until the device reconnects", async () => {
    const channel = await createTestChannel();
    const { setOnline } = await renderConversation(channel.anna);
    await setOnline(false);
    await sendMessage("On my way");
    await screen.findByText("Sending…");

    await setOnline(true);

    await waitFor(() => expect(screen.queryByText("Sending…")).not.toBeOnTheScreen());
    await expectStoredBodies(channel, ["On my way"]);
});

it("sends a suggested mention as a user id", async () => {
    const channel = await createTestChannel();
    await renderConversation(channel.anna);
    await enterMessage("Thanks @mar");

    await pressButton("Mention Marek Kowalski");
    await pressButton("Send");

    await expectStoredBodies(channel, [`Thanks <@${channel.marekSession.userId}>`]);
});

it("disables Send above the length limit", async () => {
    await renderConversation((await createTestChannel()).anna);

    await enterMessage("a".repeat(MAX_MESSAGE_LENGTH + 2));

    expect(screen.getByRole("alert")).toHaveTextContent(/Remove 2 characters/);
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

it("restores the draft when the conversation opens again", async () => {
    await renderConversation((await createTestChannel()).anna);
    await enterMessage("Three offers");
    await pressButton("Back");

    await pressButton(/Draft: Three offers/);

    expect(await screen.findByLabelText("Message #handover")).toHaveDisplayValue("Three offers");
});

it("delivers a refused message on Retry", async () => {
    const channel = await arrangeRefusedSend();
    await channel.marekSession.api.addChannelMembers(channel.channelId, {
        userIds: [channel.anna.id],
    });

    await pressButton("Retry");

    await expectStoredBodies(channel, ["On my way"]);
});

it("removes a refused message after a confirmed Discard", async () => {
    await arrangeRefusedSend();
    await pressButton("Discard");
    await screen.findByText("Discard this text?");

    await pressButton("Discard");

    await waitFor(() => expect(screen.queryByText("On my way")).not.toBeOnTheScreen());
});
