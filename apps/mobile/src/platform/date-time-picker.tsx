import type { ReactNode } from "react";

import type { DateTimePicker, DateTimePickerProps } from "./app-platform";

import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform } from "react-native";

export function createDateTimePicker(): DateTimePicker {
    return Platform.OS === "android"
        ? { kind: "dialog", open: openAndroidDialog }
        : { kind: "inline", View: IosPicker };
}

function openAndroidDialog(props: DateTimePickerProps): void {
    DateTimePickerAndroid.open({
        maximumDate: props.maximumDate,
        minimumDate: props.minimumDate,
        mode: props.mode,
        onValueChange: (_event, date) => props.onChange(date),
        value: props.value,
    });
}

function IosPicker({ label, onChange, ...props }: DateTimePickerProps): ReactNode {
    return (
        <NativePicker
            accessibilityLabel={label}
            display={props.mode === "date" ? "inline" : "spinner"}
            onValueChange={(_event, date) => onChange(date)}
            {...props}
        />
    );
}
