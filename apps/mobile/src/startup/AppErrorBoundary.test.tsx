import { screen, userEvent } from "@testing-library/react-native";

import { renderComponent } from "../../test/render-component";
import { Text } from "../components";
import { AppErrorBoundary } from "./AppErrorBoundary";

test("renders its children again after a restart", async () => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, "error").mockImplementation();
    const getTitle = jest.fn<string, []>(() => {
        throw new Error("render failed");
    });
    const FailingScreen = () => <Text>{getTitle()}</Text>;
    await renderComponent(
        <AppErrorBoundary>
            <FailingScreen />
        </AppErrorBoundary>,
    );
    getTitle.mockReturnValue("Chat");

    await userEvent.press(screen.getByRole("button", { name: "Restart Kontor" }));

    expect(screen.getByText("Chat")).toBeOnTheScreen();
});
