import type { AppPlatform, DateTimePickerProps } from "@kontor/mobile/src/platform";
import type { ReactNode } from "react";

import dayjs from "dayjs";

export const dateTimePicker: AppPlatform["dateTimePicker"] = {
    kind: "inline",
    View: BrowserPicker,
};

function BrowserPicker(props: DateTimePickerProps): ReactNode {
    const { label, maximumDate, minimumDate, mode, onChange, value } = props;
    const fields = formatFields(value);
    return (
        <input
            aria-label={label}
            className="min-h-12 w-full rounded-input border border-border bg-surface-elevated px-3 text-[16px] text-primary"
            defaultValue={fields[mode]}
            max={maximumDate && formatFields(maximumDate)[mode]}
            min={minimumDate && formatFields(minimumDate)[mode]}
            onChange={({ target }) => {
                const nextFields = { ...fields, [mode]: target.value };
                if (target.validity.valid) {
                    onChange(new Date(`${nextFields.date}T${nextFields.time}`));
                }
            }}
            required
            type={mode}
        />
    );
}

function formatFields(value: Date): Record<DateTimePickerProps["mode"], string> {
    return { date: dayjs(value).format("YYYY-MM-DD"), time: dayjs(value).format("HH:mm") };
}
