import type { DeliveryFailure } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { MenuRow, Section, Text } from "../../../components";

export function DeliveryFailureCard({ failure }: { failure: DeliveryFailure }): ReactNode {
    const { t } = useTranslation("mail");
    return (
        <Section>
            <Text>{t("failure.introduction", { count: failure.recipients.length })}</Text>
            {failure.recipients.map(({ email, reason, serverReply }) => (
                <MenuRow
                    icon="alert-circle-outline"
                    iconTone="accent"
                    key={email}
                    subtitle={t(`failure.reason.${reason}`)}
                    title={email}
                >
                    {serverReply !== null && (
                        <Text className="pt-1" selectable variant="metadata">
                            {t("failure.serverReply", { reply: serverReply })}
                        </Text>
                    )}
                </MenuRow>
            ))}
        </Section>
    );
}
