import type { ReactNode } from "react";

import { useClient, useSession, useUnsentCount } from "@kontor/client/session";
import { useTranslation } from "react-i18next";

import { Button, Section, Text, useConfirm } from "../../components";
import { formatServerUrl } from "../auth";

export function SignOutSection(): ReactNode {
    const { t } = useTranslation("settings");
    const client = useClient();
    const confirm = useConfirm();
    const { serverUrl } = useSession();
    const unsentCount = useUnsentCount();

    async function confirmSignOut(): Promise<void> {
        const hasUnsentWork = unsentCount > 0;
        const isConfirmed = await confirm({
            confirmLabel: t(hasUnsentWork ? "signOut.discard" : "signOut.action"),
            message: hasUnsentWork
                ? `${t("signOut.unsent", { count: unsentCount })}\n\n${t("signOut.message")}`
                : t("signOut.message"),
            title: t("signOut.title"),
        });
        if (isConfirmed) {
            await client.signOut();
        }
    }

    return (
        <Section>
            <Button
                icon="log-out-outline"
                label={t("signOut.action")}
                onPress={confirmSignOut}
                variant="destructive"
            />
            <Text className="pt-1 text-center" variant="metadata">
                {t("signOut.server", { address: formatServerUrl(serverUrl) })}
            </Text>
        </Section>
    );
}
