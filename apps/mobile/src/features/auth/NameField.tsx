import type { ComponentProps, ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { useTranslation } from "react-i18next";

import { FormTextField } from "../../components";

export function NameField<Values extends FieldValues, Output>(
    props: Omit<ComponentProps<typeof FormTextField<Values, Output>>, "label">,
): ReactNode {
    const { t } = useTranslation("auth");
    return (
        <FormTextField
            autoCapitalize="words"
            autoComplete="name"
            autoCorrect={false}
            hint={t("name.hint")}
            label={t("name.label")}
            {...props}
        />
    );
}
