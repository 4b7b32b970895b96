import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { useErrorText } from "../../i18n";
import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
    error: unknown;
    onRetry?: () => unknown;
    title?: string;
}

export function ErrorState({ error, onRetry, title }: ErrorStateProps): ReactNode {
    const { t } = useTranslation();
    const getErrorText = useErrorText();
    return (
        <EmptyState
            action={onRetry && { label: t("tryAgain"), onPress: onRetry }}
            icon="alert-circle-outline"
            message={getErrorText(error)}
            title={title ?? t("loadFailed")}
        />
    );
}
