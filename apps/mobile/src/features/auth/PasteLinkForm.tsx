import type { ReactNode } from "react";

import { type AppLink, parseAppLink } from "@kontor/client/auth";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button, FormTextField, useFormSubmit, useZodForm } from "../../components";
import { AuthLayout } from "./AuthLayout";

const formSchema = z.object({ text: z.string().min(1) });

interface PasteLinkFormProps {
    /** Shown when the pasted text has no link with `path`. */
    errorMessage: string;
    label: string;
    message: string;
    onSubmit: (link: AppLink) => void;
    overline: string;
    path: string;
    title: string;
}

export function PasteLinkForm({
    errorMessage,
    label,
    onSubmit,
    path,
    ...layoutProps
}: PasteLinkFormProps): ReactNode {
    const { t } = useTranslation("auth");
    const form = useZodForm(formSchema, { text: "" });
    const submit = useFormSubmit(form, ({ text }) => {
        const link = parseAppLink(text, path);
        if (link === null) form.setError("text", { message: errorMessage });
        else onSubmit(link);
    });

    return (
        <AuthLayout {...layoutProps}>
            <FormTextField
                autoCapitalize="none"
                autoCorrect={false}
                autoFocus
                control={form.control}
                inputMode="url"
                label={label}
                name="text"
                onSubmitEditing={submit.onPress}
                placeholder="https://"
                returnKeyType="go"
            />
            <Button className="mt-2" hasBrackets label={t("continue")} {...submit} />
        </AuthLayout>
    );
}
