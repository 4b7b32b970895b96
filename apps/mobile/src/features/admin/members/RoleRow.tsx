import type { Member } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useChangeMemberRole } from "@kontor/client/admin";
import { useTranslation } from "react-i18next";

import { SwitchRow, useConfirm } from "../../../components";

export function RoleRow({ member }: { member: Member }): ReactNode {
    const { t } = useTranslation(["admin", "people"]);
    const confirm = useConfirm();
    const changeRole = useChangeMemberRole(member.id);

    async function confirmRoleChange(isAdmin: boolean): Promise<void> {
        const role = isAdmin ? "admin" : "member";
        const isConfirmed = await confirm({
            confirmLabel: t(`role.${role}.confirm`),
            message: t(`role.${role}.message`),
            title: t(`role.${role}.title`, { name: member.displayName }),
        });
        if (isConfirmed) {
            await changeRole.mutateAsync(role);
        }
    }

    return (
        <SwitchRow
            icon="shield-checkmark-outline"
            onChange={confirmRoleChange}
            subtitle={t("role.summary")}
            title={t("people:role.admin")}
            value={member.role === "admin"}
        />
    );
}
