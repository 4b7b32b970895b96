import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { createDateTimePicker } from "./date-time-picker";

jest.mock("@react-native-community/datetimepicker", () => ({
    __esModule: true,
    default: "DateTimePicker",
}));
jest.mock("expo-localization", () => ({ getLocales: () => [{ languageCode: "en" }] }));

it.each([
    { display: "inline", locale: "en-GB" },
    { display: "spinner", locale: "de-DE" },
])("shows $locale on an English iPhone in the display $display", async ({ display, locale }) => {
    jest.replaceProperty(Platform, "OS", "ios");
    const picker = createDateTimePicker();
    if (picker.kind !== "inline") throw new Error(`Expected kind inline, got ${picker.kind}`);

    await render(
        <picker.View
            label="Due date"
            locale={locale}
            mode="date"
            onChange={jest.fn()}
            value={new Date()}
        />,
    );

    expect(screen.getByLabelText("Due date").props).toMatchObject({ display, locale });
});
