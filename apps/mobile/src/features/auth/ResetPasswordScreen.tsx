import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import { resetFormSchema, resetPassword } from "@kontor/client/auth";
import { useClient } from "@kontor/client/session";
import { useTranslation } from "react-i18next";

import {
    Button,
    FormTextField,
    useDiscardGuard,
    useFormSubmit,
    useZodForm,
} from "../../components";
import { AuthLayout } from "./AuthLayout";
import { PasswordField } from "./PasswordField";

export function ResetPasswordScreen({
    route,
}: StaticScreenProps<{ email: string; orgName: string }>): ReactNode {
    const { email, orgName } = route.params;
    const { t } = useTranslation("auth");
    const client = useClient();
    const form = useZodForm(resetFormSchema, { code: "", newPassword: "" });
    useDiscardGuard(form.formState.isDirty);
    const submit = useFormSubmit(form, (values) => resetPassword(client, { ...values, email }), {
        invalid_reset_code: "code",
        rate_limited: "code",
    });
    return (
        <AuthLayout
            message={t("reset.message", { email })}
            overline={orgName}
            title={t("reset.title")}
        >
            <FormTextField
                autoCapitalize="characters"
                autoComplete="one-time-code"
                autoCorrect={false}
                control={form.control}
                inputClassName="font-mono"
                label={t("reset.code")}
                name="code"
                onSubmitEditing={() => form.setFocus("newPassword")}
                placeholder="XXXX-XXXX-XXXX-XXXX"
                returnKeyType="next"
            />
            <PasswordField
                control={form.control}
                isNew
                label={t("password.new")}
                name="newPassword"
                onSubmitEditing={submit.onPress}
            />
            <Button className="mt-2" hasBrackets label={t("reset.submit")} {...submit} />
        </AuthLayout>
    );
}
