import type { MailMessage } from "@kontor/client/api";
import type { ReactNode } from "react";

import { getDisplayName } from "@kontor/client/mail";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Card, Icon, StatusBadge, Text } from "../../../components";
import { useFormats } from "../../../i18n";
import { CorrespondentAvatar } from "../CorrespondentAvatar";
import { useHeaderFields } from "../use-header-fields";
import { useOwnEmail } from "../use-own-email";

export function SenderDetails({ mail }: { mail: MailMessage }): ReactNode {
    const { t } = useTranslation("mail");
    const { formatTimestamp } = useFormats();
    const ownEmail = useOwnEmail();
    const listHeaderFields = useHeaderFields();
    const [isExpanded, setIsExpanded] = useState(false);
    const names = [...mail.to, ...mail.cc, ...mail.bcc]
        .map((address) => (address.email === ownEmail ? t("you") : getDisplayName(address)))
        .join(", ");
    const isExternal = mail.origin === "external" || mail.origin === "forged";

    return (
        <>
            <Pressable
                aria-expanded={isExpanded}
                className="min-h-11 flex-row items-center gap-3 active:opacity-60"
                onPress={() => setIsExpanded(!isExpanded)}
                role="button"
            >
                <CorrespondentAvatar address={mail.from} memberId={mail.senderId} />
                <View className="flex-1">
                    <View className="flex-row items-center gap-2">
                        <Text className="shrink" numberOfLines={1} variant="rowTitle">
                            {getDisplayName(mail.from) || t("unknownSender")}
                        </Text>
                        {isExternal && <StatusBadge label={t("external")} tone="warning" />}
                    </View>
                    <View className="flex-row items-center gap-1">
                        <Text className="shrink" numberOfLines={1} variant="caption">
                            {t("toNames", { names: names || t("you") })}
                        </Text>
                        <Icon
                            name={isExpanded ? "chevron-up" : "chevron-down"}
                            size={13}
                            tone="muted"
                        />
                        <Text className="ml-auto pl-2" variant="metadata">
                            {formatTimestamp(mail.receivedAt)}
                        </Text>
                    </View>
                </View>
            </Pressable>
            {isExpanded && (
                <Card className="gap-2">
                    {listHeaderFields(mail).map(({ label, values }) => (
                        <View key={label}>
                            <Text variant="metadata">{label}</Text>
                            <Text selectable tone="body" variant="caption">
                                {values.join("\n")}
                            </Text>
                        </View>
                    ))}
                </Card>
            )}
        </>
    );
}
