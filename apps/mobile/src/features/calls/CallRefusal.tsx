import type { ClientErrorCode } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState, ScrollBody } from "../../components";

const REFUSALS = [
    { canRetry: false, code: "call_declined", icon: "call-outline" },
    { canRetry: false, code: "call_ended", icon: "call-outline" },
    { canRetry: false, code: "call_link_expired", icon: "time-outline" },
    { canRetry: true, code: "call_link_inactive", icon: "calendar-outline" },
    { canRetry: false, code: "call_link_revoked", icon: "unlink-outline" },
    { canRetry: false, code: "call_unanswered", icon: "call-outline" },
    { canRetry: true, code: "full", icon: "people-outline" },
    { canRetry: false, code: "invalid_call_link", icon: "unlink-outline" },
    { canRetry: false, code: "joined_elsewhere", icon: "phone-portrait-outline" },
    { canRetry: true, code: "media_unavailable", icon: "videocam-off-outline" },
    { canRetry: false, code: "removed_from_call", icon: "exit-outline" },
] as const;

interface CallRefusalProps {
    code: ClientErrorCode;
    onRetry?: () => unknown;
}

/** Explains why the member or guest is not in the call, with the next action. */
export function CallRefusal({ code, onRetry }: CallRefusalProps): ReactNode {
    const { t } = useTranslation(["calls", "common", "errors"]);
    const navigation = useNavigation();
    const refusal = REFUSALS.find((candidate) => candidate.code === code);

    return (
        <ScrollBody className="p-0">
            <EmptyState
                action={
                    onRetry && (refusal?.canRetry ?? true)
                        ? { label: t("common:tryAgain"), onPress: onRetry }
                        : { label: t("common:done"), onPress: () => navigation.goBack() }
                }
                icon={refusal?.icon ?? "alert-circle-outline"}
                message={refusal ? t(`refusals.${refusal.code}`) : t(`errors:${code}`)}
                title={refusal ? t(`errors:${code}`) : t("refusals.title")}
            />
        </ScrollBody>
    );
}
