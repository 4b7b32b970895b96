import { act, screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";

import { renderComponent } from "../../../test/render-component";
import { Text } from "../Text";
import { ActionSheet } from "./ActionSheet";

function ScreenWithOpenSheet({ onEdit = jest.fn() }: { onEdit?: () => void }) {
    const [isOpen, setIsOpen] = useState(true);
    return (
        <>
            <Text>Screen content</Text>
            <ActionSheet
                actions={[{ icon: "create-outline", label: "Edit", onPress: onEdit }]}
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
            />
        </>
    );
}

test("runs the pressed action and closes", async () => {
    const handleEdit = jest.fn();
    await renderComponent(<ScreenWithOpenSheet onEdit={handleEdit} />);

    await userEvent.press(screen.getByRole("button", { name: "Edit" }));

    expect(handleEdit).toHaveBeenCalledTimes(1);
    expect(screen.queryByText("Edit")).not.toBeOnTheScreen();
});

test("closes on the back button", async () => {
    const { backButton } = await renderComponent(<ScreenWithOpenSheet />);

    await act(() => jest.mocked(backButton).intercept.mock.lastCall?.[0]());

    expect(screen.queryByText("Edit")).not.toBeOnTheScreen();
});

test("hides the screen below it from screen readers", async () => {
    await renderComponent(<ScreenWithOpenSheet />);

    expect(screen.queryByText("Screen content")).not.toBeOnTheScreen();
});
