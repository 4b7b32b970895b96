import type { Member } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useUnlinkSsoIdentity } from "@kontor/client/admin";
import { useTranslation } from "react-i18next";

import { MenuRow, useConfirm, useToast } from "../../../components";

export function UnlinkSsoRow({ member }: { member: Member }): ReactNode {
    const { t } = useTranslation("sso");
    const confirm = useConfirm();
    const { showToast } = useToast();
    const unlinkIdentity = useUnlinkSsoIdentity();

    async function confirmUnlinking(): Promise<void> {
        const isConfirmed = await confirm({
            confirmLabel: t("unlink.confirm"),
            message: t("unlink.message", { email: member.email, name: member.displayName }),
            title: t("unlink.title"),
        });
        if (isConfirmed) {
            await unlinkIdentity.mutateAsync(member.id);
            showToast(t("unlink.done"));
        }
    }

    return (
        <MenuRow
            hasChevron={false}
            icon="unlink-outline"
            onPress={confirmUnlinking}
            subtitle={t("unlink.summary")}
            title={t("unlink.action")}
        />
    );
}
