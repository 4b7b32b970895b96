import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "./chat-fixtures";

export async function fillField(label: string, text: string): Promise<void> {
    await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitCredentials(email: string, password: string): Promise<void> {
    await fillField("Work e-mail", email);
    await pressButton("Continue");
    await fillField("Password", password);
    await pressButton("Sign in");
}
