import type { ReactNode, Ref } from "react";
import type { TextInputProps } from "react-native";

import { TextInput } from "react-native";
import { twMerge } from "tailwind-merge";

import { useTheme } from "../../theme";

export interface PlainInputProps extends TextInputProps {
    label: string;
    ref?: Ref<TextInput>;
}

/** A themed text input without a frame or a visible label. */
export function PlainInput({ className, label, ...props }: PlainInputProps): ReactNode {
    const { colors, scheme } = useTheme();
    return (
        <TextInput
            aria-label={label}
            className={twMerge(
                "min-h-11 min-w-0 py-2.5 pl-0 pr-0 text-[15px] text-primary",
                className,
            )}
            cursorColor={colors.accentText}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={2}
            placeholderTextColor={colors.textMuted}
            textAlignVertical={props.multiline ? "top" : "center"}
            {...props}
        />
    );
}
