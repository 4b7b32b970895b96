import type { DayRange } from "@kontor/client/admin";
import type { ReactNode } from "react";

import { createDayRange } from "@kontor/client/admin";
import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DateTimeField, Icon } from "../../../components";

interface DayRangeFieldsProps {
    onChange: (days: DayRange) => void;
    value: DayRange;
}

export function DayRangeFields({ onChange, value }: DayRangeFieldsProps): ReactNode {
    const { t } = useTranslation("audit");
    const firstDay = dayjs(value.firstDay).toDate();
    const lastDay = dayjs(value.lastDay).toDate();
    return (
        <View className="-mt-2 flex-row flex-wrap items-center gap-x-2 px-4">
            <DateTimeField
                label={t("filter.firstDay")}
                maximumDate={lastDay}
                mode="date"
                onChange={(date) => onChange(createDayRange(date, lastDay))}
                value={firstDay}
            />
            <Icon name="arrow-forward" size={14} tone="muted" />
            <DateTimeField
                label={t("filter.lastDay")}
                minimumDate={firstDay}
                mode="date"
                onChange={(date) => onChange(createDayRange(firstDay, date))}
                value={lastDay}
            />
        </View>
    );
}
