import type { ComponentProps, ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { useTranslation } from "react-i18next";

import { FormTextField, Text } from "../../components";

export function ChannelNameField<Values extends FieldValues, Output>(
    props: Omit<ComponentProps<typeof FormTextField<Values, Output>>, "label">,
): ReactNode {
    const { t } = useTranslation("chat");
    return (
        <FormTextField
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            autoFocus
            label={t("create.name")}
            leading={
                <Text aria-hidden tone="muted">
                    #
                </Text>
            }
            placeholder={t("create.namePlaceholder")}
            returnKeyType="done"
            {...props}
        />
    );
}
