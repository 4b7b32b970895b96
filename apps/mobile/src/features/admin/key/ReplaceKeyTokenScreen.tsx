import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import { keyTokenFormSchema, useReplaceOrgKeyToken } from "@kontor/client/admin";
import { useTranslation } from "react-i18next";

import { Button, FormScreen, useSaveForm, useZodForm } from "../../../components";
import { SettingField } from "../SettingField";
import { FIELD_BY_ERROR_CODE } from "./error-fields";

export function ReplaceKeyTokenScreen({
    route,
}: StaticScreenProps<{ serviceUrl: string }>): ReactNode {
    const { t } = useTranslation("orgKey");
    const form = useZodForm(keyTokenFormSchema, { serviceUrl: route.params.serviceUrl, token: "" });
    const submit = useSaveForm(form, {
        fieldByCode: FIELD_BY_ERROR_CODE,
        saveValues: useReplaceOrgKeyToken().mutateAsync,
        successMessage: t("token.done"),
    });
    return (
        <FormScreen title={t("token.title")}>
            <SettingField
                control={form.control}
                hint={t("token.addressHint")}
                inputMode="url"
                label={t("fields.serviceUrl")}
                name="serviceUrl"
                onSubmitEditing={() => form.setFocus("token")}
            />
            <SettingField
                autoFocus
                control={form.control}
                hint={t("fields.tokenHint")}
                label={t("token.label")}
                name="token"
                onSubmitEditing={submit.onPress}
                returnKeyType="go"
                secureTextEntry
            />
            <Button hasBrackets label={t("token.submit")} {...submit} />
        </FormScreen>
    );
}
