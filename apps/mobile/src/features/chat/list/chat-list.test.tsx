import { createTestOrg } from "@kontor/testing/test-org";
import { fireEvent, screen } from "@testing-library/react-native";

import { createTestChannel, renderConversation } from "../../../../test/chat-fixtures";
import { fillField, pressButton, pressControl } from "../../../../test/interactions";
import { renderApp } from "../../../../test/render-app";

async function renderWithUnreadMessage(body: string) {
    const { anna, sendAsMarek } = await createTestChannel();
    await sendAsMarek(body);
    await renderApp(anna);
    await screen.findByRole("tab", { name: "Chat, 1 unread" });
    await screen.findByRole("button", { name: /handover/ });
}

it("shows No conversations yet to a new member", async () => {
    const org = await createTestOrg();

    await renderApp(await org.createMember());

    expect(await screen.findByText("No conversations yet")).toBeOnTheScreen();
});

it("previews the last message without its Markdown", async () => {
    await renderWithUnreadMessage("Notes are **in**");

    expect(await screen.findByText("Marek: Notes are in")).toBeOnTheScreen();
});

it("clears the tab badge once the conversation was read", async () => {
    await renderWithUnreadMessage("Notes are in");

    await pressButton(/handover/);

    expect(await screen.findByLabelText("Chat", { includeHiddenElements: true })).toBeOnTheScreen();
});

it("marks a conversation as read from its menu", async () => {
    await renderWithUnreadMessage("Notes are in");
    await fireEvent(screen.getByRole("button", { name: /handover/ }), "longPress");

    await pressButton("Mark as read");

    expect(await screen.findByRole("tab", { name: "Chat" })).toBeOnTheScreen();
});

it("hides channels under the Direct filter", async () => {
    await renderWithUnreadMessage("Notes are in");

    await pressControl("radio", "Direct");

    expect(await screen.findByText("No direct messages yet")).toBeOnTheScreen();
});

it("opens a search hit highlighted in its conversation", async () => {
    await renderWithUnreadMessage("The rota is ready");
    await fillField("Search", "rota");

    await pressButton(/The rota is ready/);

    expect(await screen.findByTestId("highlighted-message")).toHaveTextContent(/The rota is ready/);
});

it("shows the time of a search hit before its channel", async () => {
    await renderWithUnreadMessage("The rota is ready");

    await fillField("Search", "rota");

    expect(await screen.findByText(/ · #handover$/)).toBeOnTheScreen();
});

it("starts a DM with a member found by name", async () => {
    await renderWithUnreadMessage("Notes are in");
    await fillField("Search", "kowal");

    await pressButton(/Marek Kowalski/);

    expect(await screen.findByLabelText("Message Marek Kowalski")).toBeOnTheScreen();
});

it("lists a member with a DM only as a conversation", async () => {
    const { anna, marekSession } = await createTestChannel();
    await marekSession.api.openDirectMessage({ userId: anna.id });
    await renderApp(anna);
    await screen.findByRole("button", { name: /handover/ });

    await fillField("Search", "kowal");

    await screen.findByText("Conversations");
    expect(screen.getAllByText("Marek Kowalski")).toHaveLength(1);
});

it("no longer lists a channel that the member left", async () => {
    await renderConversation((await createTestChannel()).anna);
    await pressButton("Details");
    await pressButton(/Leave channel/);

    await pressButton("Leave");

    expect(await screen.findByText("No conversations yet")).toBeOnTheScreen();
});
