import type { ReactNode } from "react";

import { useChangePassword } from "@kontor/client/members";
import { ChangePasswordBody } from "@kontor/client/schemas";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import {
    FormScreen,
    Text,
    useDiscardGuard,
    useFormSubmit,
    useToast,
    useZodForm,
} from "../../components";
import { PasswordField } from "../auth";

export function ChangePasswordScreen(): ReactNode {
    const { t } = useTranslation(["settings", "common", "auth"]);
    const navigation = useNavigation();
    const { showToast } = useToast();
    const changePassword = useChangePassword();
    const form = useZodForm(ChangePasswordBody, { currentPassword: "", newPassword: "" });
    const { disableGuard } = useDiscardGuard(form.formState.isDirty);
    const submit = useFormSubmit(
        form,
        async (passwords) => {
            await changePassword.mutateAsync(passwords);
            showToast(t("password.changed"));
            disableGuard();
            navigation.goBack();
        },
        { rate_limited: "currentPassword", wrong_password: "currentPassword" },
    );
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
