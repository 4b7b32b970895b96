import type { DayRange } from "@kontor/client/admin";
import type { ReactNode } from "react";

import { getRecentDays, listRecentMonths } from "@kontor/client/admin";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip, OptionSheet } from "../../../components";
import { useFormats } from "../../../i18n";

const DAY_COUNTS = [7, 30, 90];
const MONTH_COUNT = 12;

interface DateFilterProps {
    onChange: (days: DayRange | undefined) => void;
    value: DayRange | undefined;
}

export function DateFilter({ onChange, value }: DateFilterProps): ReactNode {
    const { t } = useTranslation(["audit", "common"]);
    const { formatDateFields } = useFormats();
    const [isOpen, setIsOpen] = useState(false);
    const [selectedIndex, setSelectedIndex] = useState(0);
    const periods = [
        { days: undefined, label: t("filter.anyDate") },
        { days: getRecentDays(1), label: t("common:today") },
        ...DAY_COUNTS.map((dayCount) => ({
            days: getRecentDays(dayCount),
            label: t("filter.recentDays", { dayCount }),
        })),
        ...listRecentMonths(MONTH_COUNT).map((days) => ({
            days,
            label: formatDateFields(days.firstDay, { month: "long", year: "numeric" }),
        })),
    ];

    function selectPeriod(index: number): void {
        setSelectedIndex(index);
        onChange(periods[index]?.days);
    }

    return (
        <>
            <Chip
                isSelected={value !== undefined}
                label={periods[selectedIndex]?.label ?? t("filter.anyDate")}
                onPress={() => setIsOpen(true)}
                trailingIcon="chevron-down"
            />
            <OptionSheet
                isOpen={isOpen}
                onChange={selectPeriod}
                onClose={() => setIsOpen(false)}
                options={periods.map(({ label }, index) => ({ label, value: index }))}
                title={t("filter.date")}
                value={selectedIndex}
            />
        </>
    );
}
