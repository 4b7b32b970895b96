import { deliverMail } from "@kontor/testing/mail";
import { fireEvent, screen } from "@testing-library/react-native";

import { createTestChannel } from "../../../test/chat-fixtures";
import { fillField, pressButton, pressControl } from "../../../test/interactions";
import { renderApp } from "../../../test/render-app";

/** Anna is in a plain and an E2E channel. `listRequestedUrls` covers the app's HTTP requests. */
async function renderEncryptedChannelMember() {
    const { anna, marekSession, sendAsMarek } = await createTestChannel();
    await marekSession.api.createChannel({ e2e: true, memberIds: [anna.id], name: "oncology" });
    await sendAsMarek("The biopsy room is free");
    await deliverMail(anna, { subject: "Biopsy forms", text: "Signed." });
    await renderApp(anna);
    await screen.findByRole("button", { name: /oncology/ });
    const openRequest = jest.spyOn(XMLHttpRequest.prototype, "open");
    return { listRequestedUrls: () => openRequest.mock.calls.map(([, url]) => url) };
}

async function searchEverything(text: string): Promise<void> {
    await pressControl("tab", /More/);
    await pressButton("Search Kontor");
    await fireEvent.changeText(await screen.findByPlaceholderText("Search Kontor"), text);
}

function searchChatList(text: string): Promise<void> {
    return fillField("Search", text);
}

afterEach(() => jest.restoreAllMocks());

test.each([
    { name: "the search for everything", search: searchEverything },
    { name: "the chat list's search", search: searchChatList },
])("keeps the words of $name on the device", async ({ search }) => {
    const { listRequestedUrls } = await renderEncryptedChannelMember();

    await search("biopsy");

    await screen.findByText("Nothing on this device");
    expect(listRequestedUrls().filter((url) => url.includes("biopsy"))).toEqual([]);
});

test("finds a member in the chat list without sending the name", async () => {
    const { listRequestedUrls } = await renderEncryptedChannelMember();

    await searchChatList("kowal");

    await screen.findByText("Marek Kowalski");
    await screen.findByText("Search the server too");
    expect(listRequestedUrls().filter((url) => url.includes("kowal"))).toEqual([]);
});

test("searches the server on request", async () => {
    await renderEncryptedChannelMember();
    await searchEverything("biopsy");

    await pressButton("Search the server too");

    expect(await screen.findByText("Biopsy forms")).toBeOnTheScreen();
});

test("asks again for other words", async () => {
    await renderEncryptedChannelMember();
    await searchEverything("biopsy");
    await pressButton("Search the server too");
    await screen.findByText("Biopsy forms");

    await fireEvent.changeText(screen.getByPlaceholderText("Search Kontor"), "biopsy result");

    expect(await screen.findByText("Search the server too")).toBeOnTheScreen();
});
