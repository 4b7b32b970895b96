import { createTestOrg } from "@kontor/testing/test-org";
import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "../../../test/chat-fixtures";
import { renderApp } from "../../../test/render-app";

it("shows the app version", async () => {
    await renderApp(await (await createTestOrg()).createMember());
    await fireEvent.press(await screen.findByRole("tab", { name: /^More/ }));

    await pressButton(/Settings/);

    expect(await screen.findByText("Kontor, version 1.2.3")).toBeOnTheScreen();
});
