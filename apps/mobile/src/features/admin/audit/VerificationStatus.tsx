import type { ReactNode } from "react";

import type { IconName } from "../../../components";
import type { Tone } from "../../../theme";

import { useAuditVerification } from "@kontor/client/admin";
import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { Icon, Text } from "../../../components";
import { useFormats } from "../../../i18n";

interface Status {
    icon: IconName;
    text: string;
    tone: Tone;
}

/** The result of verifying the hash chain. A press verifies again. */
export function VerificationStatus(): ReactNode {
    const { t } = useTranslation("audit");
    const { formatDate, formatTime } = useFormats();
    const { data, isFetching, refetch } = useAuditVerification();

    function getStatus(): Status {
        if (data?.fault) {
            return {
                icon: "alert-circle",
                text: t(`verification.${data.fault.kind}`, {
                    sequenceNumber: data.fault.sequenceNumber,
                }),
                tone: "accent",
            };
        }
        if (isFetching) {
            return { icon: "shield-outline", text: t("verification.checking"), tone: "muted" };
        }
        if (data === undefined) {
            return { icon: "warning-outline", text: t("verification.failed"), tone: "warning" };
        }
        const { checkedAt, intactCount } = data;
        const text = dayjs().isSame(checkedAt, "day")
            ? t("verification.intactToday", { intactCount, time: formatTime(checkedAt) })
            : t("verification.intactEarlier", { date: formatDate(checkedAt), intactCount });
        return { icon: "shield-checkmark", text, tone: "success" };
    }

    const { icon, text, tone } = getStatus();
    return (
        <Pressable
            accessibilityHint={t("verification.hint")}
            className="-mb-3 min-h-11 flex-row items-center gap-1.5 px-4 pb-3 active:opacity-60"
            disabled={isFetching}
            onPress={() => void refetch()}
            role="button"
        >
            <Icon name={icon} size={16} tone={tone} />
            <Text className="flex-1" tone={tone} variant="caption">
                {text}
            </Text>
        </Pressable>
    );
}
