import type { ReactNode } from "react";

import { parseAppLink } from "@kontor/client/auth";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button, FormTextField, useFormSubmit, useZodForm } from "../../components";
import { AuthLayout } from "./AuthLayout";

const formSchema = z.object({ text: z.string().min(1) });

export function PasteInvitationScreen(): ReactNode {
    const { t } = useTranslation("auth");
    const navigation = useNavigation();
    const form = useZodForm(formSchema, { text: "" });
    const submit = useFormSubmit(form, ({ text }) => {
        const link = parseAppLink(text, "/invite");
        if (link === null) {
            form.setError("text", { message: t("invitation.invalidLink") });
        } else {
            navigation.navigate("AcceptInvitation", { server: link.serverUrl, token: link.token });
        }
    });
    return (
        <AuthLayout
            message={t("invitation.pasteMessage")}
            overline={t("invitation.overline")}
            title={t("invitation.pasteTitle")}
        >
            <FormTextField
                autoCapitalize="none"
                autoCorrect={false}
                autoFocus
                control={form.control}
                inputMode="url"
                label={t("invitation.link")}
                name="text"
                onSubmitEditing={submit.onPress}
                placeholder="https://"
                returnKeyType="go"
            />
            <Button className="mt-2" hasBrackets label={t("continue")} {...submit} />
        </AuthLayout>
    );
}
