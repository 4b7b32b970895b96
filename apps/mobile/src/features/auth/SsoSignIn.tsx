import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useClient } from "@kontor/client/session";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, FieldError, Text } from "../../components";
import { useErrorText } from "../../i18n";
import { AuthLayout } from "./AuthLayout";

interface SsoSignInProps {
    email: string;
    orgName: string;
    /** The server of an invitation link. It replaces the stored address. */
    serverUrl?: string;
}

export function SsoSignInScreen({
    route,
}: StaticScreenProps<{ email: string; orgName: string }>): ReactNode {
    return <SsoSignIn email={route.params.email} orgName={route.params.orgName} />;
}

export function SsoSignIn({ email, orgName, serverUrl }: SsoSignInProps): ReactNode {
    const { t } = useTranslation("auth");
    const client = useClient();
    const getErrorText = useErrorText();
    const [errorText, setErrorText] = useState<null | string>(null);

    async function signIn(): Promise<void> {
        setErrorText(null);
        try {
            if (serverUrl !== undefined) {
                await client.setServerUrl(serverUrl);
            }
            await client.signInWithSso(email);
        } catch (error) {
            setErrorText(getErrorText(error));
        }
    }

    return (
        <AuthLayout message={email} overline={orgName} title={t("sso.title")}>
            <Button hasBrackets label={t("sso.continue")} onPress={signIn} />
            <FieldError message={errorText} />
            <Text variant="caption">{t("sso.hint")}</Text>
        </AuthLayout>
    );
}
