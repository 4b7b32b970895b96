import type { ReactNode } from "react";

import { exportEncryptedMessages, useChannels } from "@kontor/client/chat";
import { useSession } from "@kontor/client/session";
import { useTranslation } from "react-i18next";

import { MenuRow, Section } from "../../../components";
import { usePlatform } from "../../../platform";

export function EncryptedMessagesSection(): ReactNode {
    const { t } = useTranslation("privacy");
    const session = useSession();
    const { fileOpener } = usePlatform();
    const { data: channels } = useChannels({ filter: "all" });
    return (
        channels?.some((channel) => channel.e2e) && (
            <Section hint={t("export.encrypted.hint")} label={t("export.encrypted.label")}>
                <MenuRow
                    icon="lock-closed-outline"
                    onPress={async () =>
                        fileOpener.openWith(await exportEncryptedMessages(session))
                    }
                    title={t("export.encrypted.action")}
                />
            </Section>
        )
    );
}
