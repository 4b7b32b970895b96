import { screen, waitFor } from "@testing-library/react-native";

import {
    createTestChannel,
    enterMessage,
    renderConversation,
    sendMessage,
} from "../../../../test/chat-fixtures";
import { fillField, longPressText, pressButton, pressControl } from "../../../../test/interactions";
import { en } from "../../../i18n/locales/en";
import * as messageBodyModule from "../message/MessageBody";

async function renderWithMessage(body: string) {
    const channel = await createTestChannel();
    await channel.sendAsMarek(body);
    const app = await renderConversation(channel.anna);
    await screen.findByRole("button", { name: /^Marek Kowalski/ });
    return { ...channel, ...app };
}

describe("a conversation", () => {
    it("shows who is typing", async () => {
        const { channelId, marekSession } = await renderWithMessage("Notes are in");

        marekSession.services.chat.typing.reportTyping({ channelId });

        expect(await screen.findByTestId("typing-indicator")).toHaveTextContent(
            /^Marek Kowalski\s*is typing…$/,
        );
    });

    it("never truncates the typing indicator's verb", async () => {
        const { channelId, marekSession } = await renderWithMessage("Notes are in");

        marekSession.services.chat.typing.reportTyping({ channelId });

        expect(await screen.findByText("is typing…")).not.toHaveProp("numberOfLines");
    });

    it("positions the typing indicator in a view of its own, above the composer", async () => {
        const { channelId, marekSession } = await renderWithMessage("Notes are in");

        marekSession.services.chat.typing.reportTyping({ channelId });

        const indicator = await screen.findByTestId("typing-indicator");
        expect(screen.getByTestId("conversation-history")).toContainElement(indicator);
    });

    it("shows a mention inside code as the member's name", async () => {
        const { anna, sendAsMarek } = await createTestChannel();
        await sendAsMarek(`Type \`<@${anna.id}>\``);

        await renderConversation(anna);

        expect(await screen.findByText("@Anna Lindqvist")).toBeOnTheScreen();
    });

    it("replaces its messages with a notice when the member is removed", async () => {
        const { anna, channelId, marekSession } = await renderWithMessage("Notes are in");

        await Promise.all([
            screen.findByText(en.chat.noAccess.title),
            marekSession.api.removeChannelMember(channelId, anna.id),
        ]);

        expect(screen.queryByText("Notes are in")).not.toBeOnTheScreen();
    });

    it("shows a removed member only their unsent text", async () => {
        const { anna, channelId, marekSession, setOnline } =
            await renderWithMessage("Notes are in");
        await setOnline(false);
        await sendMessage("On my way");
        await screen.findByText("Sending…");
        await marekSession.api.removeChannelMember(channelId, anna.id);

        await setOnline(true);

        await screen.findByText(en.chat.composer.notMember);
        await screen.findByRole("button", { name: "Discard" });
        await waitFor(() => expect(screen.getByTestId("message")).toHaveTextContent(/On my way/));
        expect(screen.queryByText(en.chat.conversation.start.channel)).not.toBeOnTheScreen();
    });
});

describe("message actions", () => {
    it("marks an edited message", async () => {
        await renderConversation((await createTestChannel()).anna);
        await sendMessage("Round at 10");
        await longPressText("Round at 10");
        await pressButton("Edit");

        await fillField("Editing message", "Round at 11");
        await pressButton("Save");

        expect(await screen.findByText("Round at 11 (edited)")).toBeOnTheScreen();
    });

    it("shows Message deleted after a confirmed deletion", async () => {
        await renderConversation((await createTestChannel()).anna);
        await sendMessage("Wrong channel");
        await longPressText("Wrong channel");
        await pressButton("Delete");
        await screen.findByText("Delete this message?");

        await pressButton("Delete");

        expect(await screen.findByText("Message deleted")).toBeOnTheScreen();
    });

    it("offers neither Edit nor Delete on another member's message", async () => {
        await renderWithMessage("Notes are in");

        await longPressText("Notes are in");

        await screen.findByRole("button", { name: "Copy text" });
        expect(screen.queryByRole("button", { name: /Edit|Delete/ })).not.toBeOnTheScreen();
    });

    it("adds a reaction found in the emoji picker", async () => {
        await renderWithMessage("We are live");
        await longPressText("We are live");
        await pressButton("More emoji");
        await fillField("Search emoji", "rocket");

        await pressButton("rocket");

        expect(await screen.findByRole("checkbox", { name: "🚀 1" })).toBeChecked();
    });

    it("shows the address of a labelled link before opening it", async () => {
        await renderWithMessage("See [the rota](https://intranet.example/rota)");

        await pressControl("link", "the rota");

        expect(await screen.findByText("https://intranet.example/rota")).toBeOnTheScreen();
    });
});

describe("row rendering", () => {
    afterEach(() => jest.restoreAllMocks());

    it("renders only the row of a new message", async () => {
        const bodySpy = jest.spyOn(messageBodyModule, "MessageBody");
        const { sendAsMarek } = await renderWithMessage("First");
        bodySpy.mockClear();

        await Promise.all([screen.findByText("Second"), sendAsMarek("Second")]);

        expect(bodySpy.mock.calls.map(([{ message }]) => message.body)).toEqual(["Second"]);
    });

    it("renders no row while the member types", async () => {
        const bodySpy = jest.spyOn(messageBodyModule, "MessageBody");
        await renderWithMessage("First");
        bodySpy.mockClear();

        await enterMessage("Typing");
        await screen.findByText("Draft: Typing", { includeHiddenElements: true });

        expect(bodySpy).not.toHaveBeenCalled();
    });
});
