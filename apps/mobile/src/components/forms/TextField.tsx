import { type ReactNode, type Ref, useState } from "react";
import { type TextInput, type TextInputProps, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Text } from "../Text";
import { FieldError } from "./FieldError";
import { PlainInput } from "./PlainInput";

export interface TextFieldProps extends TextInputProps {
    /** The view around the label, the input and the error. */
    containerRef?: Ref<View>;
    error?: null | string;
    hint?: string;
    inputClassName?: string;
    /** Keeps `label` for screen readers only. */
    isLabelHidden?: boolean;
    label: string;
    leading?: ReactNode;
    ref?: Ref<TextInput>;
    trailing?: ReactNode;
}

export function TextField({
    className,
    containerRef,
    error,
    hint,
    inputClassName,
    isLabelHidden = false,
    label,
    leading,
    onBlur,
    onFocus,
    trailing,
    ...props
}: TextFieldProps): ReactNode {
    const [isFocused, setIsFocused] = useState(false);
    return (
        <View className={twMerge("gap-2", className)} ref={containerRef}>
            {!isLabelHidden && (
                <Text aria-hidden variant="label">
                    {label}
                </Text>
            )}
            <View
                className={twMerge(
                    "flex-row items-center gap-2 rounded-input border border-border bg-surface-elevated pl-3",
                    isFocused && "border-accent",
                    Boolean(error) && "border-accent-text",
                )}
            >
                {leading}
                <PlainInput
                    label={label}
                    className={twMerge(
                        "flex-1 pr-3",
                        props.multiline && "min-h-[84px]",
                        inputClassName,
                    )}
                    onBlur={(event) => {
                        setIsFocused(false);
                        onBlur?.(event);
                    }}
                    onFocus={(event) => {
                        setIsFocused(true);
                        onFocus?.(event);
                    }}
                    {...props}
                />
                {trailing}
            </View>
            <FieldError message={error} />
            {!error && hint !== undefined && <Text variant="caption">{hint}</Text>}
        </View>
    );
}
