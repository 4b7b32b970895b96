import type { AndroidNativeProps } from "@react-native-community/datetimepicker";

import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";

import { createDateTimePicker } from "./date-time-picker";

jest.mock("@react-native-community/datetimepicker", () => ({
    __esModule: true,
    DateTimePickerAndroid: { open: jest.fn() },
    default: "DateTimePicker",
}));

it("reports the value that the native picker returns", async () => {
    const pickedDate = new Date(2030, 0, 7);
    const event = { nativeEvent: { timestamp: pickedDate.getTime(), utcOffset: 0 } };
    const props = {
        label: "Due date",
        locale: "en-GB",
        mode: "date",
        onChange: jest.fn(),
        value: new Date(),
    } as const;
    jest.mocked(DateTimePickerAndroid.open).mockImplementation((options: AndroidNativeProps) =>
        options.onValueChange?.(event, pickedDate),
    );
    const picker = createDateTimePicker();

    if (picker.kind === "dialog") {
        picker.open(props);
    } else {
        await render(<picker.View {...props} />);
        await fireEvent(screen.getByLabelText("Due date"), "valueChange", event, pickedDate);
    }

    expect(props.onChange).toHaveBeenCalledWith(pickedDate);
});
