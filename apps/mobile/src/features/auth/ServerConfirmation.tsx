import type { ReactNode } from "react";

import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, FieldError, MenuRow } from "../../components";
import { useErrorText } from "../../i18n";
import { AuthLayout } from "./AuthLayout";
import { formatServerUrl } from "./format-server-url";

interface ServerConfirmationProps {
    onConfirm: () => Promise<void>;
    overline: string;
    serverUrl: string;
}

/** Shows the server that a link names, before the app sends it any request. */
export function ServerConfirmation({
    onConfirm,
    overline,
    serverUrl,
}: ServerConfirmationProps): ReactNode {
    const { t } = useTranslation("auth");
    const getErrorText = useErrorText();
    const [errorText, setErrorText] = useState<string>();
    const isEncrypted = serverUrl.startsWith("https://");
    const tone = isEncrypted ? "success" : "warning";
    return (
        <AuthLayout
            message={t("server.confirmMessage")}
            overline={overline}
            title={t("server.confirmTitle")}
        >
            <MenuRow
                icon={isEncrypted ? "lock-closed-outline" : "warning-outline"}
                iconTone={tone}
                numberOfLines={0}
                subtitle={t(isEncrypted ? "server.encrypted" : "server.unencrypted")}
                subtitleTone={tone}
                title={formatServerUrl(serverUrl)}
            />
            <FieldError message={errorText} />
            <Button
                className="mt-2"
                hasBrackets
                label={t("server.confirm")}
                onPress={() =>
                    onConfirm().catch((error: unknown) => setErrorText(getErrorText(error)))
                }
            />
        </AuthLayout>
    );
}
