import type { ReactNode } from "react";

import { useChangePassword } from "@kontor/client/members";
import { ChangePasswordBody } from "@kontor/client/schemas";
import { useTranslation } from "react-i18next";

import { FormScreen, Text, useSaveForm, useZodForm } from "../../components";
import { PasswordField } from "../auth";

export function ChangePasswordScreen(): ReactNode {
    const { t } = useTranslation(["settings", "common", "auth"]);
    const changePassword = useChangePassword();
    const form = useZodForm(ChangePasswordBody, { currentPassword: "", newPassword: "" });
    const submit = useSaveForm(form, {
        fieldByCode: { rate_limited: "currentPassword", wrong_password: "currentPassword" },
        saveValues: changePassword.mutateAsync,
        successMessage: t("password.changed"),
    });
    return (
        <FormScreen submit={{ label: t("common:save"), ...submit }} title={t("password.title")}>
            <PasswordField
                autoFocus
                control={form.control}
                label={t("password.current")}
                name="currentPassword"
                onSubmitEditing={() => form.setFocus("newPassword")}
                returnKeyType="next"
            />
            <PasswordField
                control={form.control}
                isNew
                label={t("auth:password.new")}
                name="newPassword"
                onSubmitEditing={submit.onPress}
            />
            <Text variant="caption">{t("password.otherDevices")}</Text>
        </FormScreen>
    );
}
