import type { InvitationPreview } from "@kontor/client/api";
import type { AppLink } from "@kontor/client/auth";
import type { ReactNode } from "react";

import { acceptanceFormSchema, joinOrg } from "@kontor/client/auth";
import { useClient } from "@kontor/client/session";
import { useTranslation } from "react-i18next";

import { Button, useDiscardGuard, useFormSubmit, useZodForm } from "../../components";
import { AuthLayout } from "./AuthLayout";
import { NameField } from "./NameField";
import { PasswordField } from "./PasswordField";

interface AccountSetupProps {
    invitation: InvitationPreview;
    link: AppLink;
}

export function AccountSetup({ invitation, link }: AccountSetupProps): ReactNode {
    const { t } = useTranslation("auth");
    const client = useClient();
    const form = useZodForm(acceptanceFormSchema, { displayName: "", password: "" });
    useDiscardGuard(form.formState.isDirty);
    const submit = useFormSubmit(form, (values) => joinOrg(client, link, values));
    return (
        <AuthLayout
            message={t("invitation.setupMessage", { email: invitation.email })}
            overline={invitation.orgName}
            title={t("invitation.setupTitle")}
        >
            <NameField
                autoFocus
                control={form.control}
                name="displayName"
                onSubmitEditing={() => form.setFocus("password")}
                returnKeyType="next"
            />
            <PasswordField
                control={form.control}
                isNew
                label={t("password.label")}
                name="password"
                onSubmitEditing={submit.onPress}
            />
            <Button
                className="mt-2"
                hasBrackets
                label={t("invitation.join", { orgName: invitation.orgName })}
                {...submit}
            />
        </AuthLayout>
    );
}
