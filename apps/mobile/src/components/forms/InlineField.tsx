import type { ReactNode } from "react";

import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { IconBadge, type IconName } from "../Icon";
import { Text } from "../Text";
import { FieldError } from "./FieldError";
import { PlainInput, type PlainInputProps } from "./PlainInput";

interface InlineFieldProps extends PlainInputProps {
    /** Chips that precede the input and wrap with it. */
    children?: ReactNode;
    error?: string;
    /** Styles the field like a menu row, without the rule, for use in a card. */
    icon?: IconName;
    trailing?: ReactNode;
}

/** A field on one ruled line, with its label before it. */
export function InlineField({
    children,
    error,
    icon,
    trailing,
    ...props
}: InlineFieldProps): ReactNode {
    return (
        <View
            className={twMerge(
                !icon && "border-b border-border",
                Boolean(error) && "border-accent-text pb-2",
            )}
        >
            <View className="flex-row items-start gap-2">
                <View aria-hidden className="min-h-11 min-w-8 flex-row items-center gap-3">
                    {icon && <IconBadge name={icon} />}
                    <Text tone={icon ? "primary" : "muted"} variant={icon ? "rowTitle" : "body"}>
                        {props.label}
                    </Text>
                </View>
                <View className="flex-1 flex-row flex-wrap items-center gap-x-1.5">
                    {children}
                    <PlainInput
                        // An empty input fits beside the last chip instead of taking a line.
                        className={props.value ? "w-24 grow" : "w-4 grow"}
                        returnKeyType="next"
                        submitBehavior="submit"
                        {...props}
                    />
                </View>
                {trailing}
            </View>
            <FieldError message={error} />
        </View>
    );
}
