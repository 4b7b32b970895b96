import type { ComponentProps, ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { changePasswordBodyNewPasswordMin } from "@kontor/client/schemas";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { FormTextField, IconButton } from "../../components";

type PasswordFieldProps<Values extends FieldValues, Output> = ComponentProps<
    typeof FormTextField<Values, Output>
> & {
    /** Shows the length rule, and lets the password manager suggest a password. */
    isNew?: boolean;
};

export function PasswordField<Values extends FieldValues, Output>({
    isNew = false,
    ...props
}: PasswordFieldProps<Values, Output>): ReactNode {
    const { t } = useTranslation("auth");
    const [isVisible, setIsVisible] = useState(false);
    return (
        <FormTextField
            autoCapitalize="none"
            autoComplete={isNew ? "new-password" : "current-password"}
            autoCorrect={false}
            hint={
                isNew ? t("password.hint", { limit: changePasswordBodyNewPasswordMin }) : undefined
            }
            returnKeyType="go"
            secureTextEntry={!isVisible}
            trailing={
                <IconButton
                    icon={isVisible ? "eye-off-outline" : "eye-outline"}
                    iconSize={20}
                    label={t(isVisible ? "password.hide" : "password.show")}
                    onPress={() => setIsVisible(!isVisible)}
                    tone="muted"
                />
            }
            {...props}
        />
    );
}
