import type { RetentionPolicy } from "@kontor/client/api";
import type { ReactNode } from "react";

import type { IconName } from "../../../components";

import { usePreviewRetentionPolicy, useSetRetentionPolicy } from "@kontor/client/retention";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MenuRow, OptionSheet, Spinner, useConfirm, useToast } from "../../../components";
import { usePeriodLabel } from "./use-period-label";

interface PeriodRowProps {
    dayCounts: number[];
    icon: IconName;
    kind: "mail" | "message" | "trash";
    policy: RetentionPolicy;
}

export function PeriodRow({ dayCounts, icon, kind, policy }: PeriodRowProps): ReactNode {
    const { t } = useTranslation("privacy");
    const confirm = useConfirm();
    const { showError } = useToast();
    const formatPeriod = usePeriodLabel();
    const previewPolicy = usePreviewRetentionPolicy();
    const setPolicy = useSetRetentionPolicy();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const currentDayCount = policy[`${kind}Days`];
    const isPending = previewPolicy.isPending || setPolicy.isPending;

    async function confirmDeletion(nextPolicy: RetentionPolicy): Promise<boolean> {
        const count = (await previewPolicy.mutateAsync(nextPolicy))[`${kind}Count`];
        const period = formatPeriod(nextPolicy[`${kind}Days`]);
        return confirm({
            confirmLabel: t(count === 0 ? "retention.confirm" : "retention.confirmDeletion"),
            message:
                count === 0
                    ? t("retention.nothingExpired")
                    : t(`retention.${kind}.expired`, { count }),
            title: t(`retention.${kind}.question`, { period }),
        });
    }

    async function changePeriod(dayCount: number | null): Promise<void> {
        if (dayCount === currentDayCount) return;
        const nextPolicy = { ...policy, [`${kind}Days`]: dayCount };
        if (dayCount === null || (await confirmDeletion(nextPolicy))) {
            await setPolicy.mutateAsync(nextPolicy);
        }
    }

    return (
        <>
            <MenuRow
                hasChevron={!isPending}
                icon={icon}
                onPress={() => setIsSheetOpen(!isPending)}
                subtitle={t(`retention.${kind}.summary`)}
                title={t(`retention.${kind}.title`)}
                trailing={isPending && <Spinner />}
                value={formatPeriod(currentDayCount)}
                valueTone={currentDayCount === null ? "muted" : "primary"}
            />
            <OptionSheet
                isOpen={isSheetOpen}
                onChange={(dayCount) => void changePeriod(dayCount).catch(showError)}
                onClose={() => setIsSheetOpen(false)}
                options={[null, ...dayCounts].map((value) => ({
                    label: formatPeriod(value),
                    value,
                }))}
                title={t(`retention.${kind}.title`)}
                value={currentDayCount}
            />
        </>
    );
}
