import { fireEvent, screen } from "@testing-library/react-native";

import {
    createTestChannel,
    enterMessage,
    openMessageMenu,
    pressButton,
    renderConversation,
    sendMessage,
} from "../../../../test/chat-fixtures";
import * as messageBodyModule from "../message/MessageBody";

async function renderWithMessage(body: string) {
    const channel = await createTestChannel();
    await channel.sendAsMarek(body);
    const app = await renderConversation(channel.anna);
    await screen.findByRole("button", { name: /^Marek Kowalski/ });
    return { ...channel, ...app };
}

describe("message actions", () => {
    it("marks an edited message", async () => {
        await renderConversation((await createTestChannel()).anna);
        await sendMessage("Round at 10");
        await openMessageMenu("Round at 10");
        await pressButton("Edit");

        await fireEvent.changeText(screen.getByLabelText("Editing message"), "Round at 11");
        await pressButton("Save");

        expect(await screen.findByText("Round at 11 (edited)")).toBeOnTheScreen();
    });

    it("shows Message deleted after a confirmed deletion", async () => {
        await renderConversation((await createTestChannel()).anna);
        await sendMessage("Wrong channel");
        await openMessageMenu("Wrong channel");
        await pressButton("Delete");
        await screen.findByText("Delete this message?");

        await pressButton("Delete");

        expect(await screen.findByText("Message deleted")).toBeOnTheScreen();
    });

    it("offers neither Edit nor Delete on another member's message", async () => {
        await renderWithMessage("Notes are in");

        await openMessageMenu("Notes are in");

        await screen.findByRole("button", { name: "Copy text" });
        expect(screen.queryByRole("button", { name: /Edit|Delete/ })).not.toBeOnTheScreen();
    });

    it("adds a reaction found in the emoji picker", async () => {
        await renderWithMessage("We are live");
        await openMessageMenu("We are live");
        await pressButton("More emoji");
        await fireEvent.changeText(await screen.findByLabelText("Search emoji"), "rocket");

        await pressButton("rocket");

        expect(await screen.findByRole("checkbox", { name: "🚀 1" })).toBeChecked();
    });

    it("shows the address of a labelled link before opening it", async () => {
        await renderWithMessage("See [the rota](https://intranet.example/rota)");

        await fireEvent.press(screen.getByRole("link", { name: "the rota" }));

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
