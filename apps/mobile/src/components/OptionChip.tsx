import { type ReactNode, useState } from "react";

import { Chip } from "./Chip";
import { OptionSheet } from "./overlays/OptionSheet";

interface OptionChipProps<Value> {
    onChange: (value: undefined | Value) => void;
    /** The option whose value is undefined switches the filter off. */
    options: readonly { label: string; value: undefined | Value }[];
    title: string;
    value: undefined | Value;
}

/** A filter chip that shows the selected option and opens a sheet with the others. */
export function OptionChip<Value extends number | string>(
    props: OptionChipProps<Value>,
): ReactNode {
    const { options, title, value } = props;
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <Chip
                isSelected={value !== undefined}
                label={options.find((option) => option.value === value)?.label ?? title}
                onPress={() => setIsOpen(true)}
                trailingIcon="chevron-down"
            />
            <OptionSheet isOpen={isOpen} onClose={() => setIsOpen(false)} {...props} />
        </>
    );
}
