import type { ReactNode } from "react";

import { screen, userEvent } from "@testing-library/react-native";

import { renderComponent } from "../../../test/render-component";
import { Button } from "../Button";
import { useConfirm } from "./ConfirmProvider";

function DeleteButton(): ReactNode {
    const confirm = useConfirm();

    async function confirmDeletion(): Promise<void> {
        if (await confirm({ confirmLabel: "Yes", title: "Delete it?" })) {
            await new Promise(() => undefined);
        }
    }

    return <Button label="Delete" onPress={confirmDeletion} />;
}

test("a button shows no progress while its confirmation dialog is open", async () => {
    await renderComponent(<DeleteButton />);

    await userEvent.press(screen.getByRole("button", { name: "Delete" }));

    await screen.findByText("Delete it?");
    expect(screen.queryByLabelText("Loading", { includeHiddenElements: true })).toBeNull();
});

test("a button shows progress after the confirmation", async () => {
    await renderComponent(<DeleteButton />);
    await userEvent.press(screen.getByRole("button", { name: "Delete" }));

    await userEvent.press(await screen.findByRole("button", { name: "Yes" }));

    expect(await screen.findByRole("button", { busy: true, name: "Delete" })).toBeOnTheScreen();
});
