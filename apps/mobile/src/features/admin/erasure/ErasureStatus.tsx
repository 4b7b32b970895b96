import type { ReactNode } from "react";

import { useMember } from "@kontor/client/members";
import { useErasure } from "@kontor/client/personal-data";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState, QueryFallback } from "../../../components";
import { useFormats } from "../../../i18n";

export function ErasureStatus({ userId }: { userId: string }): ReactNode {
    const { t } = useTranslation("privacy");
    const navigation = useNavigation();
    const { formatDate } = useFormats();
    const query = useErasure(userId);
    const heir = useMember(query.data?.heirId)?.displayName ?? "";
    if (!query.data) {
        return <QueryFallback query={query} skeleton="details" />;
    }
    const { completedAt } = query.data;
    const action = { label: t("erasure.close"), onPress: () => navigation.goBack() };
    return completedAt === null ? (
        <EmptyState
            action={action}
            icon="hourglass-outline"
            message={t("erasure.running.message")}
            title={t("erasure.running.title")}
        />
    ) : (
        <EmptyState
            action={action}
            icon="checkmark-outline"
            message={t("erasure.completed.message", { date: formatDate(completedAt), heir })}
            title={t("erasure.completed.title")}
        />
    );
}
