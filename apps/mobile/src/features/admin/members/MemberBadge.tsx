import type { Member } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { StatusBadge } from "../../../components";

/** Renders nothing for an active member without the admin role. */
export function MemberBadge({ member: { role, status } }: { member: Member }): ReactNode {
    const { t } = useTranslation("people");
    if (status !== "active") {
        return (
            <StatusBadge
                label={t(`status.${status}`)}
                tone={status === "invited" ? "warning" : "muted"}
            />
        );
    }
    return role === "admin" && <StatusBadge label={t("role.admin")} tone="accent" />;
}
