import type { ReactNode } from "react";

import { emailFormSchema } from "@kontor/client/auth";
import { useClient } from "@kontor/client/session";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button, FormTextField, useFormSubmit, useZodForm } from "../../components";
import { AuthLayout } from "./AuthLayout";
import { ServerFooter } from "./ServerFooter";
import { SignedOutNotice } from "./SignedOutNotice";

export function SignInScreen(): ReactNode {
    const { t } = useTranslation("auth");
    const client = useClient();
    const navigation = useNavigation();
    const form = useZodForm(emailFormSchema, { email: "" });
    const submit = useFormSubmit(
        form,
        async ({ email }) => {
            const { method, orgName } = await client.discover(email);
            navigation.navigate(method === "sso" ? "SsoSignIn" : "Password", { email, orgName });
        },
        { network_error: "email", org_not_found: "email" },
    );
    return (
        <AuthLayout
            footer={<ServerFooter />}
            isFirstScreen
            message={t("tagline")}
            overline={t("productName")}
            title={t("title")}
        >
            <SignedOutNotice />
            <FormTextField
                autoCapitalize="none"
                autoComplete="email"
                autoCorrect={false}
                control={form.control}
                inputMode="email"
                label={t("email.label")}
                name="email"
                onSubmitEditing={submit.onPress}
                placeholder={t("email.placeholder")}
                returnKeyType="next"
                textContentType="username"
            />
            <Button className="mt-2" hasBrackets label={t("continue")} {...submit} />
            <Button
                label={t("invitation.open")}
                onPress={() => navigation.navigate("PasteInvitation")}
                variant="secondary"
            />
            <Button
                label={t("joinAsGuest")}
                onPress={() => navigation.navigate("JoinWithLink")}
                variant="text"
            />
        </AuthLayout>
    );
}
