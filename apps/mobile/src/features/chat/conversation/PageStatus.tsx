import type { ReactNode } from "react";

import { useIsOnline } from "@kontor/client/session";
import { useTranslation } from "react-i18next";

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
    if (isOnline)
        return <Button label={t("common:loadMoreFailed")} onPress={onRetry} variant="text" />;
    return (
        <Text className="p-4 text-center" variant="caption">
            {t("conversation.moreOffline")}
        </Text>
    );
}
