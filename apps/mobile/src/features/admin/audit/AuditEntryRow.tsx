import type { AuditEntry } from "@kontor/client/api";
import type { ReactNode } from "react";

import { isAuditAction } from "@kontor/client/admin";
import { useMember } from "@kontor/client/members";
import { useTranslation } from "react-i18next";

import { MenuRow, Text } from "../../../components";
import { useFormats } from "../../../i18n";
import { ACTION_ICONS } from "./action-icons";

interface AuditEntryRowProps {
    entry: AuditEntry;
    onPress: () => void;
}

export function AuditEntryRow({ entry, onPress }: AuditEntryRowProps): ReactNode {
    const { action, actorId, at, ip, subjectId } = entry;
    const { t } = useTranslation("audit");
    const { formatTime } = useFormats();
    const names = {
        actor:
            useMember(actorId)?.displayName ?? t(actorId === null ? "operator" : "unknownMember"),
        subject: useMember(subjectId)?.displayName ?? t("unknownMember"),
    };
    const isKnown = isAuditAction(action);
    const icon = isKnown ? ACTION_ICONS[action] : "ellipsis-horizontal";
    return (
        <MenuRow
            hasChevron={false}
            icon={icon}
            iconTone={icon === "warning-outline" ? "warning" : undefined}
            numberOfLines={0}
            onPress={onPress}
            title={isKnown ? t(`actions.${action}.sentence`, names) : t("unknownAction", names)}
            trailing={<Text variant="metadata">{formatTime(at)}</Text>}
        >
            <Text tone="muted" variant="mono">
                {ip === null ? action : `${action} · ${ip}`}
            </Text>
        </MenuRow>
    );
}
