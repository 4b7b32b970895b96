import type { MailSource } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useMailMessage } from "@kontor/client/mail";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, Text } from "../../../components";

const MAX_PREVIEW_LENGTH = 5000;

interface QuotedMessageProps {
    onRemove: () => void;
    source: MailSource;
}

/** A text preview. The server appends the original with its formatting and images. */
export function QuotedMessage({ onRemove, source }: QuotedMessageProps): ReactNode {
    const { t } = useTranslation("mail");
    const { data: mail } = useMailMessage(source.mailId);
    return (
        <View className="flex-row items-start border-l-2 border-border-strong pl-3">
            <View className="flex-1 gap-2">
                <Text variant="caption">{source.attribution}</Text>
                <Text selectable tone="body" variant="caption">
                    {mail?.bodyText.slice(0, MAX_PREVIEW_LENGTH)}
                </Text>
            </View>
            <IconButton
                icon="close"
                iconSize={18}
                label={t("compose.removeQuote")}
                onPress={onRemove}
                tone="muted"
            />
        </View>
    );
}
