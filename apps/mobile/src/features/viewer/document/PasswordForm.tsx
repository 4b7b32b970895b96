import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";

import {
    Button,
    FormTextField,
    IconBadge,
    ScrollBody,
    Text,
    useFormSubmit,
    useZodForm,
} from "../../../components";

const passwordFormSchema = z.object({ password: z.string().min(1) });

interface PasswordFormProps {
    onSubmit: (password: string) => void;
    wrongPasswordCount: number;
}

export function PasswordForm({ onSubmit, wrongPasswordCount }: PasswordFormProps): ReactNode {
    const { t } = useTranslation("viewer");
    const form = useZodForm(passwordFormSchema, { password: "" });
    const submission = useFormSubmit(form, ({ password }) => onSubmit(password));
    const { setError } = form;

    useEffect(() => {
        if (wrongPasswordCount > 0) {
            setError("password", { message: t("password.wrong") }, { shouldFocus: true });
        }
    }, [setError, t, wrongPasswordCount]);

    return (
        <ScrollBody className="px-6 pt-12">
            <View className="items-center gap-2">
                <IconBadge name="lock-closed-outline" size={56} />
                <Text className="mt-2 text-center" role="heading" variant="heading">
                    {t("password.title")}
                </Text>
                <Text className="text-center" tone="muted">
                    {t("password.message")}
                </Text>
            </View>
            <FormTextField
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                autoFocus
                control={form.control}
                label={t("password.label")}
                name="password"
                onSubmitEditing={submission.onPress}
                returnKeyType="go"
                secureTextEntry
            />
            <Button hasBrackets label={t("password.submit")} {...submission} />
        </ScrollBody>
    );
}
