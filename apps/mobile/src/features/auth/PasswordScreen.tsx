import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import { passwordFormSchema } from "@kontor/client/auth";
import { useClient } from "@kontor/client/session";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button, useFormSubmit, useZodForm } from "../../components";
import { AuthLayout } from "./AuthLayout";
import { PasswordField } from "./PasswordField";

export function PasswordScreen({
    route,
}: StaticScreenProps<{ email: string; orgName: string }>): ReactNode {
    const { email, orgName } = route.params;
    const { t } = useTranslation("auth");
    const client = useClient();
    const navigation = useNavigation();
    const form = useZodForm(passwordFormSchema, { password: "" });
    const submit = useFormSubmit(form, ({ password }) => client.signIn({ email, password }), {
        deactivated: "password",
        invalid_credentials: "password",
        rate_limited: "password",
    });
    return (
        <AuthLayout message={email} overline={orgName} title={t("password.title")}>
            <PasswordField
                autoFocus
                control={form.control}
                label={t("password.label")}
                name="password"
                onSubmitEditing={submit.onPress}
            />
            <Button className="mt-2" hasBrackets label={t("signIn")} {...submit} />
            <Button
                label={t("password.forgot")}
                onPress={() => navigation.navigate("ResetPassword", route.params)}
                variant="text"
            />
        </AuthLayout>
    );
}
