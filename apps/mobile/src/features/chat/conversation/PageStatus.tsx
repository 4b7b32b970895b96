import type { ReactNode } from "react";

import { useIsOnline } from "@kontor/client/session";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Text } from "../../../components";
import { MessageSkeletons } from "./MessageSkeletons";

interface PageStatusProps {
    hasFailed: boolean;
    onRetry: () => unknown;
}

/** Stands in for the messages beyond one end of the loaded range. */
export function PageStatus({ hasFailed, onRetry }: PageStatusProps): ReactNode {
    const { t } = useTranslation(["chat", "common"]);
    const isOnline = useIsOnline();
    if (!hasFailed) return <MessageSkeletons />;
    return (
        <View className="items-center gap-3 p-4">
            <Text className="text-center" variant="caption">
                {t(isOnline ? "conversation.moreFailed" : "conversation.moreOffline")}
            </Text>
            {isOnline && (
                <Button
                    isCompact
                    label={t("common:tryAgain")}
                    onPress={onRetry}
                    variant="secondary"
                />
            )}
        </View>
    );
}
