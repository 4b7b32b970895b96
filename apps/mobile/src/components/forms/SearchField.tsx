import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { TextField, type TextFieldProps } from "./TextField";

interface SearchFieldProps extends Omit<TextFieldProps, "label"> {
    onChangeText: (text: string) => void;
    value: string;
}

export function SearchField({
    onChangeText,
    placeholder,
    value,
    ...props
}: SearchFieldProps): ReactNode {
    const { t } = useTranslation();
    const label = placeholder ?? t("search");
    return (
        <TextField
            autoCapitalize="none"
            autoCorrect={false}
            isLabelHidden
            label={label}
            leading={<Icon name="search-outline" size={18} tone="muted" />}
            onChangeText={onChangeText}
            placeholder={label}
            returnKeyType="search"
            role="searchbox"
            trailing={
                value !== "" && (
                    <IconButton
                        icon="close-circle"
                        iconSize={18}
                        label={t("clear")}
                        onPress={() => {
                            onChangeText("");
                        }}
                        tone="muted"
                    />
                )
            }
            value={value}
            {...props}
        />
    );
}
