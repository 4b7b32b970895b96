import type { ReactNode } from "react";

import type { DateTimePicker, DateTimePickerProps } from "./app-platform";

import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { getLocales } from "expo-localization";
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
    // The calendar display mixes two languages when `locale` differs from the system's. The wheels do not.
    const isSystemLanguage = props.locale.split("-")[0] === getLocales()[0].languageCode;
    return (
        <NativePicker
            accessibilityLabel={label}
            display={props.mode === "date" && isSystemLanguage ? "inline" : "spinner"}
            onValueChange={(_event, date) => onChange(date)}
            {...props}
        />
    );
}
