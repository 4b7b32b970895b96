import type { EventFormValues } from "@kontor/client/calendar";
import type { ReactNode } from "react";
import type { Control } from "react-hook-form";

import { EventRepeat } from "@kontor/client/api";
import { isRepeatEndValid } from "@kontor/client/calendar";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateRow, FieldError, OptionRow } from "../../../components";
import { useScheduleTexts } from "../use-schedule-texts";

const REPEATS = [null, ...Object.values(EventRepeat)];
const REMINDER_MINUTES = [null, 0, 5, 10, 15, 30, 60, 1440];

export function SeriesRows({ control }: { control: Control<EventFormValues> }): ReactNode {
    const { t } = useTranslation("calendar");
    const { getReminderText, getRepeatText } = useScheduleTexts();
    const start = useWatch({ control, name: "start" });
    const { onChange: setRepeat, value: repeat } = useController({ control, name: "repeat" }).field;
    const { onChange: setRepeatUntil, value: repeatUntil } = useController({
        control,
        name: "repeatUntil",
    }).field;
    const { onChange: setReminder, value: reminder } = useController({
        control,
        name: "reminderMinutes",
    }).field;

    return (
        <>
            <OptionRow
                icon="repeat-outline"
                onChange={setRepeat}
                options={REPEATS.map((value) => ({ label: getRepeatText(value, start), value }))}
                title={t("repeat.title")}
                value={repeat}
            />
            {repeat !== null && (
                <DateRow
                    icon="flag-outline"
                    onChange={setRepeatUntil}
                    placeholder={t("repeat.noEnd")}
                    title={t("repeat.until")}
                    value={repeatUntil}
                />
            )}
            <FieldError
                message={
                    isRepeatEndValid({ repeat, repeatUntil, start })
                        ? null
                        : t("repeat.endTooEarly")
                }
            />
            <OptionRow
                icon="notifications-outline"
                onChange={setReminder}
                options={REMINDER_MINUTES.map((value) => ({
                    label: getReminderText(value),
                    value,
                }))}
                title={t("reminder.title")}
                value={reminder}
            />
        </>
    );
}
