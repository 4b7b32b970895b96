import type { ReactNode } from "react";

import type { DateTimePickerProps } from "../../platform";

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { useFormats } from "../../i18n";
import { usePlatform } from "../../platform";
import { Button } from "../Button";
import { Chip } from "../Chip";
import { Sheet } from "../overlays/Sheet";

interface DateTimeFieldProps extends Omit<DateTimePickerProps, "locale" | "value"> {
    hasError?: boolean;
    /** Shown while `value` is null. Defaults to `label`. */
    placeholder?: string;
    value: Date | null;
}

/** A chip that opens the native picker. A new date keeps the time of `value`, and vice versa. */
export function DateTimeField({
    hasError,
    placeholder,
    value,
    ...props
}: DateTimeFieldProps): ReactNode {
    const { i18n, t } = useTranslation();
    const { formatTime, formatWeekdayDate } = useFormats();
    const { dateTimePicker } = usePlatform();
    const [draft, setDraft] = useState<Date | null>(null);
    const valueText = value && (props.mode === "date" ? formatWeekdayDate : formatTime)(value);

    function openPicker(): void {
        Keyboard.dismiss();
        const initialValue = value ?? new Date();
        if (dateTimePicker.kind === "dialog") {
            dateTimePicker.open({ ...props, locale: i18n.language, value: initialValue });
        } else {
            setDraft(initialValue);
        }
    }

    return (
        <>
            <Chip
                accessibilityLabel={valueText ? `${props.label}, ${valueText}` : props.label}
                isSelected={hasError}
                label={valueText ?? placeholder ?? props.label}
                onPress={openPicker}
            />
            {draft && dateTimePicker.kind === "inline" && (
                <Sheet
                    isContentDraggable={false}
                    isOpen
                    onClose={() => setDraft(null)}
                    title={props.label}
                >
                    <View className="items-center px-4 pb-4">
                        <dateTimePicker.View
                            {...props}
                            locale={i18n.language}
                            onChange={setDraft}
                            value={draft}
                        />
                    </View>
                    <Button
                        className="mx-4"
                        label={t("done")}
                        onPress={() => {
                            setDraft(null);
                            props.onChange(draft);
                        }}
                    />
                </Sheet>
            )}
        </>
    );
}
