import { useTranslation } from "react-i18next";

const DAYS_PER_YEAR = 365.25;

/** Rounds up, so that leap days never make a period shorter than its number of years. */
export function convertYearsToDays(yearCount: number): number {
    return Math.ceil(yearCount * DAYS_PER_YEAR);
}

export function usePeriodLabel(): (dayCount: number | null) => string {
    const { t } = useTranslation("privacy");
    return (dayCount) => {
        if (dayCount === null) return t("retention.unlimited");
        const yearCount = Math.round(dayCount / DAYS_PER_YEAR);
        return convertYearsToDays(yearCount) === dayCount
            ? t("retention.years", { count: yearCount })
            : t("retention.days", { count: dayCount });
    };
}
