import type { DayRange } from "@kontor/client/admin";
import type { ReactNode } from "react";

import { getRecentDays } from "@kontor/client/admin";
import { useTranslation } from "react-i18next";

import { OptionChip } from "../../../components";

const PRESET_DAY_COUNTS = [1, 7, 30, 90];
/** The period with which "Other period" starts. */
const CUSTOM_DAY_COUNT = 14;

interface DateFilterProps {
    onChange: (days: DayRange | undefined) => void;
    value: DayRange | undefined;
}

export function DateFilter({ onChange, value }: DateFilterProps): ReactNode {
    const { t } = useTranslation(["audit", "common"]);
    const selectedDayCount = value && (findPresetDayCount(value) ?? CUSTOM_DAY_COUNT);

    function getLabel(dayCount: number | undefined): string {
        switch (dayCount) {
            case undefined:
                return t("filter.anyDate");
            case 1:
                return t("common:today");
            case CUSTOM_DAY_COUNT:
                return t("filter.otherPeriod");
            default:
                return t("filter.recentDays", { dayCount });
        }
    }

    return (
        <OptionChip
            onChange={(dayCount) => onChange(dayCount ? getRecentDays(dayCount) : undefined)}
            options={[undefined, ...PRESET_DAY_COUNTS, CUSTOM_DAY_COUNT].map((dayCount) => ({
                label: getLabel(dayCount),
                value: dayCount,
            }))}
            title={t("filter.date")}
            value={selectedDayCount}
        />
    );
}

function findPresetDayCount({ firstDay, lastDay }: DayRange): number | undefined {
    return PRESET_DAY_COUNTS.find((dayCount) => {
        const preset = getRecentDays(dayCount);
        return preset.firstDay === firstDay && preset.lastDay === lastDay;
    });
}
