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
    const actorName = useSentenceName(actorId, "actor");
    const names = {
        actor: actorId === null ? t("operator") : actorName,
        subject: useSentenceName(subjectId, "subject"),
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

/**
 * A member without a name gets a noun phrase, which has one form for each `role`. Therefore no German
 * sentence takes `subject` in the dative, and no French one puts it after a word that elides.
 */
function useSentenceName(memberId: string | null, role: "actor" | "subject"): string {
    const { t } = useTranslation("audit");
    const member = useMember(memberId);
    if (!member) return t(`unknownMember.${role}`);
    return member.status === "erased" ? t(`erasedMember.${role}`) : member.displayName;
}
