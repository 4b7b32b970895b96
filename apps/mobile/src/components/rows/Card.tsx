import type { ReactNode } from "react";

import { View, type ViewProps } from "react-native";
import { twMerge } from "tailwind-merge";

interface CardProps extends ViewProps {
    /** Applies the accent tint of unread and live items. */
    isHighlighted?: boolean;
}

export function Card({ className, isHighlighted = false, ...props }: CardProps): ReactNode {
    return (
        <View
            className={twMerge(
                "overflow-hidden rounded-row border p-3",
                isHighlighted ? "border-accent-border bg-accent-tint" : "border-border bg-surface",
                className,
            )}
            {...props}
        />
    );
}
