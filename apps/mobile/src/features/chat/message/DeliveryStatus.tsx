import type { ReactNode } from "react";

import { type ChatMessage, useMessageActions } from "@kontor/client/chat";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, FieldError, Icon, Text, useConfirm } from "../../../components";

/** Renders nothing for a message whose changes the server has all accepted. */
export function DeliveryStatus({ message }: { message: ChatMessage }): ReactNode {
    const { t } = useTranslation("chat");

    if (message.failure) return <FailureNotice failure={message.failure} />;
    if (message.sendState !== "queued") return null;
    return (
        <View className="flex-row items-center gap-1">
            <Icon name="time-outline" size={13} tone="muted" />
            <Text variant="metadata">{t("message.sending")}</Text>
        </View>
    );
}

function FailureNotice({ failure }: { failure: NonNullable<ChatMessage["failure"]> }): ReactNode {
    const { t } = useTranslation(["chat", "common", "errors"]);
    const confirm = useConfirm();
    const { discardOperation, retryOperation } = useMessageActions();
    const { action, code, operationId } = failure;

    async function confirmDiscard(): Promise<void> {
        const hasText = action === "send" || action === "edit";
        const isConfirmed =
            !hasText ||
            (await confirm({
                confirmLabel: t("common:discard"),
                message: t("failure.discardMessage"),
                title: t("failure.discardTitle"),
            }));
        if (isConfirmed) await discardOperation(operationId);
    }

    return (
        <View className="gap-2 py-1">
            <FieldError message={`${t(`failure.${action}`)}. ${t(`errors:${code}`)}`} />
            <View className="flex-row flex-wrap gap-2">
                <Button
                    icon="refresh"
                    isCompact
                    label={t("common:retry")}
                    onPress={() => retryOperation(operationId)}
                    variant="secondary"
                />
                <Button
                    isCompact
                    label={t("common:discard")}
                    onPress={confirmDiscard}
                    variant="text"
                />
            </View>
        </View>
    );
}
