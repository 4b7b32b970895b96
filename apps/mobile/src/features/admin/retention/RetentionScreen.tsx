import type { ReactNode } from "react";

import { useRetentionPolicy } from "@kontor/client/retention";
import { useTranslation } from "react-i18next";

import {
    BarHeader,
    OfflineBanner,
    QueryFallback,
    Screen,
    ScrollBody,
    Section,
    Text,
} from "../../../components";
import { PeriodRow } from "./PeriodRow";
import { convertYearsToDays } from "./use-period-label";

const CONTENT_DAY_COUNTS = [30, 90, 180, ...[1, 2, 6, 10].map(convertYearsToDays)];
const TRASH_DAY_COUNTS = [7, 30, 90, convertYearsToDays(1)];

export function RetentionScreen(): ReactNode {
    const { t } = useTranslation("privacy");
    const query = useRetentionPolicy();
    const { data: policy } = query;
    return (
        <Screen>
            <BarHeader title={t("retention.title")} />
            <OfflineBanner />
            {policy ? (
                <ScrollBody>
                    <Text>{t("retention.introduction")}</Text>
                    <Section hint={t("retention.hint")} label={t("retention.label")}>
                        <PeriodRow
                            dayCounts={CONTENT_DAY_COUNTS}
                            icon="chatbubbles-outline"
                            kind="message"
                            policy={policy}
                        />
                        <PeriodRow
                            dayCounts={CONTENT_DAY_COUNTS}
                            icon="mail-outline"
                            kind="mail"
                            policy={policy}
                        />
                        <PeriodRow
                            dayCounts={TRASH_DAY_COUNTS}
                            icon="trash-outline"
                            kind="trash"
                            policy={policy}
                        />
                    </Section>
                </ScrollBody>
            ) : (
                <QueryFallback query={query} />
            )}
        </Screen>
    );
}
