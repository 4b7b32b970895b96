import { type ReactNode, useEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";

import { usePlatform } from "../platform";
import { Chip } from "./Chip";

interface ChipRowProps {
    /** The offset in the content that the row scrolls to its centre, as far as it can. */
    centerOffset?: number;
    children: ReactNode;
}

interface FilterChipsProps<Value> {
    /** Further chips, rendered after `options`. */
    children?: ReactNode;
    onChange: (value: Value) => void;
    options: readonly { label: string; value: Value }[];
    value: Value;
}

/** A horizontally scrolling row of chips that includes the screen's edge padding. */
export function ChipRow({ centerOffset = 0, children }: ChipRowProps): ReactNode {
    const scrollRef = useRef<ScrollView>(null);
    const [width, setWidth] = useState(0);
    useEffect(() => {
        scrollRef.current?.scrollTo({ animated: false, x: Math.max(centerOffset - width / 2, 0) });
    }, [centerOffset, width]);
    return (
        <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
            <ScrollView
                contentContainerClassName="gap-1.5 px-4 py-1"
                horizontal
                keyboardShouldPersistTaps="handled"
                ref={scrollRef}
                showsHorizontalScrollIndicator={false}
            >
                {children}
            </ScrollView>
        </View>
    );
}

/** Keeps the selected chip in view. */
export function FilterChips<Value extends string>({
    children,
    onChange,
    options,
    value,
}: FilterChipsProps<Value>): ReactNode {
    const { haptics } = usePlatform();
    const [centerOffsets, setCenterOffsets] = useState<Record<string, number>>({});
    return (
        <ChipRow centerOffset={centerOffsets[value]}>
            {options.map((option) => (
                <View
                    key={option.value}
                    onLayout={({ nativeEvent: { layout } }) => {
                        const offset = layout.x + layout.width / 2;
                        setCenterOffsets((offsets) => ({ ...offsets, [option.value]: offset }));
                    }}
                >
                    <Chip
                        isSelected={option.value === value}
                        label={option.label}
                        onPress={() => {
                            haptics.play("selection");
                            onChange(option.value);
                        }}
                        role="radio"
                    />
                </View>
            ))}
            {children}
        </ChipRow>
    );
}
