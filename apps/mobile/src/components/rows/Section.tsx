import type { ReactNode } from "react";

import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Text } from "../Text";

interface SectionLabelProps {
    className?: string;
    count?: number;
    label: string;
}

interface SectionProps {
    children: ReactNode;
    count?: number;
    /** Explanatory text under the rows. */
    hint?: string;
    label?: string;
}

/** A group of rows, 8 pt apart. */
export function Section({ children, count, hint, label }: SectionProps): ReactNode {
    return (
        <View className="gap-2">
            {label !== undefined && <SectionLabel className="pt-0" count={count} label={label} />}
            {children}
            {hint !== undefined && <Text variant="caption">{hint}</Text>}
        </View>
    );
}

/** The heading of a group; its top padding suits an item of `List`. */
export function SectionLabel({ className, count, label }: SectionLabelProps): ReactNode {
    return (
        <Text className={twMerge("pt-3", className)} role="heading" variant="label">
            {count === undefined ? label : `${label} · ${String(count)}`}
        </Text>
    );
}
