import type { RecentCall } from "@kontor/client/api";

import dayjs from "dayjs";
import { useTranslation } from "react-i18next";

/** Returns "Missed call" or "Call · 14 min". */
export function useOutcomeText({ endedAt, outcome, startedAt }: RecentCall): string {
    const { t } = useTranslation("calls");
    return t(`outcomes.${outcome}`, {
        minutes: Math.max(1, dayjs(endedAt).diff(startedAt, "minute")),
    });
}
