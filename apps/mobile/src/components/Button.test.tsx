import { screen, userEvent } from "@testing-library/react-native";

import { renderComponent } from "../../test/render-component";
import { Button } from "./Button";

test("ignores a second press while the first is pending", async () => {
    const handlePress = jest.fn(() => new Promise(() => undefined));
    await renderComponent(<Button label="Save" onPress={handlePress} />);

    await userEvent.press(screen.getByRole("button", { name: "Save" }));
    await userEvent.press(screen.getByRole("button", { busy: true, name: "Save" }));

    expect(handlePress).toHaveBeenCalledTimes(1);
});

test("shows a rejection as translated text", async () => {
    await renderComponent(
        <Button label="Save" onPress={() => Promise.reject(new Error("ENOSPC"))} />,
    );

    await userEvent.press(screen.getByRole("button", { name: "Save" }));

    expect(await screen.findByText("Something went wrong. Try again.")).toBeOnTheScreen();
});
