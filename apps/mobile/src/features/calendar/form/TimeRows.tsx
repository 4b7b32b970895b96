import type { EventFormValues } from "@kontor/client/calendar";
import type { ReactNode } from "react";
import type { Control } from "react-hook-form";

import { isEndValid } from "@kontor/client/calendar";
import dayjs from "dayjs";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, DateTimeField, FieldError, SwitchRow, Text } from "../../../components";

interface TimeRowProps {
    boundary: "end" | "start";
    invalidPart?: "date" | "time";
    isAllDay: boolean;
    onChange: (value: Date) => void;
    value: Date;
}

export function TimeRows({ control }: { control: Control<EventFormValues> }): ReactNode {
    const { t } = useTranslation(["calendar", "errors"]);
    const { onChange: setStart, value: start } = useController({ control, name: "start" }).field;
    const { onChange: setEnd, value: end } = useController({ control, name: "end" }).field;
    const { onChange: setIsAllDay, value: isAllDay } = useController({
        control,
        name: "isAllDay",
    }).field;
    const hasError = !isEndValid({ end, isAllDay, start });
    const invalidPart = dayjs(end).isSame(start, "day") ? "time" : "date";

    function moveStart(nextStart: Date): void {
        setStart(nextStart);
        if (!hasError) setEnd(dayjs(nextStart).add(dayjs(end).diff(start)).toDate());
    }

    return (
        <>
            <TimeRow boundary="start" isAllDay={isAllDay} onChange={moveStart} value={start} />
            <TimeRow
                boundary="end"
                invalidPart={hasError ? invalidPart : undefined}
                isAllDay={isAllDay}
                onChange={setEnd}
                value={end}
            />
            <FieldError message={hasError ? t("errors:end_not_after_start") : null} />
            <SwitchRow
                icon="sunny-outline"
                onChange={setIsAllDay}
                title={t("allDay")}
                value={isAllDay}
            />
        </>
    );
}

function TimeRow({ boundary, invalidPart, isAllDay, ...props }: TimeRowProps): ReactNode {
    const { t } = useTranslation("calendar");
    return (
        <Card className="min-h-[54px] flex-row flex-wrap items-center justify-between gap-x-2 py-1">
            <Text variant="rowTitle">{t(`form.${boundary}.title`)}</Text>
            <View className="shrink flex-row flex-wrap gap-x-1.5">
                <DateTimeField
                    hasError={invalidPart === "date"}
                    label={t(`form.${boundary}.date`)}
                    mode="date"
                    {...props}
                />
                {!isAllDay && (
                    <DateTimeField
                        hasError={invalidPart === "time"}
                        label={t(`form.${boundary}.time`)}
                        mode="time"
                        {...props}
                    />
                )}
            </View>
        </Card>
    );
}
