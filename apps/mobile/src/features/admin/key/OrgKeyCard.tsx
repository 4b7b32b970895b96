import type { OrgKeyState } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useVerifyOrgKey } from "@kontor/client/admin";
import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, FieldError, KeyRow, ProgressBar, Text, useToast } from "../../../components";
import { useFormats } from "../../../i18n";
import { StatusCard } from "../StatusCard";

const BADGE_STYLES = {
    active: { icon: "checkmark", tone: "success" },
    unreachable: { icon: "alert-circle", tone: "accent" },
} as const;

interface OrgKeyCardProps {
    onManage?: () => void;
    orgKey: OrgKeyState;
}

export function OrgKeyCard({ onManage, orgKey }: OrgKeyCardProps): ReactNode {
    const { byokKeyRef, byokStatus, failureCode, lastVerifiedAt } = orgKey;
    const { t } = useTranslation(["orgKey", "errors"]);
    const { formatDateTime, formatTime } = useFormats();
    const manageButton = onManage && (
        <Button
            className="grow"
            isCompact
            label={t("manage")}
            onPress={onManage}
            variant="secondary"
        />
    );

    if (byokStatus === "none" || byokKeyRef === null || lastVerifiedAt === null) {
        return (
            <StatusCard
                icon="key-outline"
                subtitle={t("managed.summary")}
                title={t("managed.title")}
            >
                <RewrapProgress orgKey={orgKey} />
                {manageButton}
            </StatusCard>
        );
    }
    const formatVerifiedAt = dayjs().isSame(lastVerifiedAt, "day") ? formatTime : formatDateTime;
    return (
        <StatusCard
            badge={{ ...BADGE_STYLES[byokStatus], label: t(`status.${byokStatus}`) }}
            icon="key-outline"
            subtitle={t("lastVerified", { time: formatVerifiedAt(lastVerifiedAt) })}
            title={t("byok")}
        >
            <KeyRow value={byokKeyRef} />
            <FieldError message={failureCode && t(`errors:${failureCode}`)} />
            {failureCode && <Text variant="caption">{t("outage")}</Text>}
            <RewrapProgress orgKey={orgKey} />
            <View className="flex-row flex-wrap gap-2">
                <VerifyButton />
                {manageButton}
            </View>
        </StatusCard>
    );
}

function VerifyButton(): ReactNode {
    const { t } = useTranslation("orgKey");
    const { showToast } = useToast();
    const verifyOrgKey = useVerifyOrgKey();

    async function verifyKey(): Promise<void> {
        const { byokStatus } = await verifyOrgKey.mutateAsync();
        showToast(t(byokStatus === "unreachable" ? "verify.failed" : "verify.passed"));
    }

    return (
        <Button
            className="grow"
            isCompact
            label={t("verify.action")}
            onPress={verifyKey}
            variant="secondary"
        />
    );
}

function RewrapProgress({ orgKey: { byokStatus, rewrap } }: { orgKey: OrgKeyState }): ReactNode {
    const { t } = useTranslation("orgKey");
    const { formatNumber } = useFormats();
    if (rewrap === null) {
        return null;
    }
    const completedCount = rewrap.totalCount - rewrap.remainingCount;
    const text = t(byokStatus === "unreachable" ? "rewrap.paused" : "rewrap.running", {
        completed: formatNumber(completedCount),
        total: formatNumber(rewrap.totalCount),
    });
    return (
        <View className="gap-1.5 pt-1">
            <ProgressBar label={text} progress={completedCount / rewrap.totalCount} />
            <Text aria-hidden variant="caption">
                {text}
            </Text>
        </View>
    );
}
