import type { AuditEntry } from "@kontor/client/api";
import type { ReactNode } from "react";

import { isAuditAction } from "@kontor/client/admin";
import { useMember } from "@kontor/client/members";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Sheet, Text } from "../../../components";
import { useFormats } from "../../../i18n";

interface AuditEntrySheetProps {
    entry: AuditEntry;
    onClose: () => void;
}

/** Identifies members by address, because names can change and need not be unique. */
export function AuditEntrySheet({ entry, onClose }: AuditEntrySheetProps): ReactNode {
    const { t } = useTranslation("audit");
    const { formatDateFields } = useFormats();
    const actor = useMember(entry.actorId);
    const subject = useMember(entry.subjectId);
    return (
        <Sheet
            isOpen
            onClose={onClose}
            title={t("details.title", { sequenceNumber: entry.sequenceNumber })}
        >
            <Detail
                label={t("details.time")}
                value={formatDateFields(entry.at, { dateStyle: "long", timeStyle: "medium" })}
            />
            <Detail
                label={t("filter.action")}
                value={
                    isAuditAction(entry.action)
                        ? `${t(`actions.${entry.action}.name`)} (${entry.action})`
                        : entry.action
                }
            />
            <Detail label={t("details.actor")} value={actor?.email} />
            <Detail label={t("details.subject")} value={subject?.email} />
            <Detail label={t("details.ip")} value={entry.ip} />
        </Sheet>
    );
}

function Detail({ label, value }: { label: string; value?: string | null }): ReactNode {
    if (!value) {
        return null;
    }
    return (
        <View className="mx-4 gap-0.5 border-t border-border py-2.5">
            <Text variant="metadata">{label}</Text>
            <Text selectable>{value}</Text>
        </View>
    );
}
