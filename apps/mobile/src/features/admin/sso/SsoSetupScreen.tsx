import type { ReactNode } from "react";

import { ssoFormSchema, useSso, useTestSso } from "@kontor/client/admin";
import { useTranslation } from "react-i18next";

import {
    Button,
    FormScreen,
    KeyRow,
    Section,
    Text,
    useSaveForm,
    useZodForm,
} from "../../../components";
import { usePlatform } from "../../../platform";
import { SettingField } from "../SettingField";

export function SsoSetupScreen(): ReactNode {
    const { t } = useTranslation("sso");
    const { authSession } = usePlatform();
    const provider = useSso().data?.provider;
    const form = useZodForm(ssoFormSchema, {
        clientId: provider?.clientId ?? "",
        clientSecret: "",
        issuer: provider?.issuer ?? "",
    });
    const submit = useSaveForm(form, {
        fieldByCode: {
            origin_not_allowed: "issuer",
            sso_client_rejected: "clientSecret",
            sso_provider_unreachable: "issuer",
        },
        saveValues: useTestSso().mutateAsync,
        successMessage: t("setup.passed"),
    });
    return (
        <FormScreen title={t("provider")}>
            <Section hint={t("setup.redirectUriHint")} label={t("setup.redirectUri")}>
                <KeyRow copyLabel={t("setup.copyRedirectUri")} value={authSession.redirectUri} />
            </Section>
            <SettingField
                control={form.control}
                inputMode="url"
                label={t("setup.issuer")}
                name="issuer"
                onSubmitEditing={() => form.setFocus("clientId")}
                placeholder="https://login.example.org"
            />
            <SettingField
                control={form.control}
                label={t("setup.clientId")}
                name="clientId"
                onSubmitEditing={() => form.setFocus("clientSecret")}
            />
            <SettingField
                control={form.control}
                hint={t(provider ? "setup.repeatSecretHint" : "setup.secretHint")}
                label={t("setup.clientSecret")}
                name="clientSecret"
                onSubmitEditing={submit.onPress}
                returnKeyType="go"
                secureTextEntry
            />
            <Button hasBrackets label={t("setup.submit")} {...submit} />
            <Text variant="caption">{t("setup.testHint")}</Text>
        </FormScreen>
    );
}
