import { deliverMail } from "@kontor/testing/mail";
import { fireEvent, screen } from "@testing-library/react-native";

import { createTestChannel } from "../../../test/chat-fixtures";
import { pressButton, pressControl } from "../../../test/interactions";
import { renderApp } from "../../../test/render-app";

async function renderResults() {
    const { anna, sendAsMarek } = await createTestChannel();
    await sendAsMarek("Marek covers the night shift");
    await deliverMail(anna, { subject: "Contract for Marek", text: "Signed." });
    await renderApp(anna);
    await pressControl("tab", /More/);
    await pressButton("Search Kontor");
    await fireEvent.changeText(await screen.findByPlaceholderText("Search Kontor"), " MAREK ");
}

test("finds people, messages and mail with one query", async () => {
    await renderResults();

    expect(await screen.findByRole("heading", { name: "People" })).toBeOnTheScreen();
    expect(await screen.findByRole("heading", { name: "Messages" })).toBeOnTheScreen();
    expect(await screen.findByText("Contract for Marek")).toBeOnTheScreen();
});

test("shows only the selected scope", async () => {
    await renderResults();

    await pressControl("radio", "Mail");

    await screen.findByText("Contract for Marek");
    expect(screen.queryByText("Marek Kowalski")).not.toBeOnTheScreen();
});
