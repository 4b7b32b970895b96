import type { Member } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useDeactivateMember, useReactivateMember } from "@kontor/client/admin";
import { useTranslation } from "react-i18next";

import { Button, Section, useConfirm } from "../../../components";

export function MemberStatusSection({ member }: { member: Member }): ReactNode {
    const { t } = useTranslation("admin");
    const confirm = useConfirm();
    const deactivateMember = useDeactivateMember();
    const reactivateMember = useReactivateMember();
    const textKey = member.status === "invited" ? "withdraw" : "deactivate";

    async function confirmDeactivation(): Promise<void> {
        const isConfirmed = await confirm({
            confirmLabel: t(`${textKey}.confirm`),
            message: t(`${textKey}.message`),
            title: t(`${textKey}.title`, { name: member.displayName }),
        });
        if (isConfirmed) {
            await deactivateMember.mutateAsync(member.id);
        }
    }

    if (member.status === "deactivated") {
        return (
            <Section hint={t("reactivate.hint")}>
                <Button
                    icon="person-add-outline"
                    label={t("reactivate.action")}
                    onPress={() => reactivateMember.mutateAsync(member.id)}
                    variant="secondary"
                />
            </Section>
        );
    }
    return (
        <Button
            icon="person-remove-outline"
            label={t(`${textKey}.action`)}
            onPress={confirmDeactivation}
            variant="destructive"
        />
    );
}
