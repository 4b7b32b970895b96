import { fireEvent, screen } from "@testing-library/react-native";

// A `findBy` query yields to the event loop after it has matched. An update from the server can then
// unmount or recycle the element, which `fireEvent` does not report. So each function queries again.

type Matcher = RegExp | string;

/** Waits until the control is enabled, and presses it. */
export async function pressControl(role: string, name: Matcher): Promise<void> {
    await screen.findByRole(role, { disabled: false, name });
    await fireEvent.press(screen.getByRole(role, { disabled: false, name }));
}

export function pressButton(name: Matcher): Promise<void> {
    return pressControl("button", name);
}

export async function pressText(text: Matcher): Promise<void> {
    await screen.findByText(text);
    await fireEvent.press(screen.getByText(text));
}

export async function longPressText(text: Matcher): Promise<void> {
    await screen.findByText(text);
    await fireEvent(screen.getByText(text), "longPress");
}

export async function fillField(label: Matcher, text: string): Promise<void> {
    await screen.findByLabelText(label);
    await fireEvent.changeText(screen.getByLabelText(label), text);
}
