import { createTestOrg } from "@kontor/testing/test-org";
import { screen } from "@testing-library/react-native";

import { pressButton, pressControl } from "../../../test/interactions";
import { renderApp } from "../../../test/render-app";

it("shows the app version", async () => {
    await renderApp(await (await createTestOrg()).createMember());
    await pressControl("tab", /^More/);

    await pressButton(/Settings/);

    expect(await screen.findByText("Kontor, version 1.2.3")).toBeOnTheScreen();
});
