import type { ReactNode } from "react";

import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { twMerge } from "tailwind-merge";

import { type Tone, tones } from "../theme";

const variantClassNames = {
    barTitle: "text-[16px] leading-[21px] font-semibold text-primary",
    body: "text-[15px] leading-[21px] text-body",
    caption: "text-[13px] leading-[18px] text-muted",
    display: "text-[34px] leading-[40px] font-bold tracking-[-0.8px] text-primary",
    heading: "text-[20px] leading-[26px] font-semibold text-primary",
    label: "text-[12px] leading-[16px] font-semibold uppercase tracking-[1.2px] text-muted",
    metadata: "text-[12px] leading-[16px] text-muted",
    mono: "font-mono text-[12px] leading-[18px] text-body",
    rowTitle: "text-[15px] leading-[21px] font-semibold text-primary",
    title: "text-[28px] leading-[34px] font-bold tracking-[-0.5px] text-primary",
};

interface SpanProps extends NativeTextProps {
    tone?: Tone;
}

interface TextProps extends SpanProps {
    variant?: keyof typeof variantClassNames;
}

/** A range inside `Text` that inherits every style it does not set. */
export function Span({ className, tone, ...props }: SpanProps): ReactNode {
    return <NativeText className={twMerge(tone && tones[tone].className, className)} {...props} />;
}

export function Text({ className, tone, variant = "body", ...props }: TextProps): ReactNode {
    return (
        <NativeText
            className={twMerge(
                variantClassNames[variant],
                tone && tones[tone].className,
                className,
            )}
            maxFontSizeMultiplier={2}
            {...props}
        />
    );
}
