import { useResetEncryption } from "@kontor/client/chat";
import { useTranslation } from "react-i18next";

import { useConfirm, useToast } from "../../../components";

export function useConfirmedReset(channelId: string): () => Promise<void> {
    const { t } = useTranslation("encryption");
    const confirm = useConfirm();
    const { showToast } = useToast();
    const resetEncryption = useResetEncryption(channelId);
    return async () => {
        const isConfirmed = await confirm({
            confirmLabel: t("reset.confirm"),
            message: t("reset.message"),
            title: t("reset.title"),
        });
        if (!isConfirmed) return;
        await resetEncryption();
        showToast(t("reset.done"));
    };
}
