import type { ReactNode } from "react";

import type { IconName } from "../Icon";

import { useState } from "react";

import { OptionSheet } from "../overlays/OptionSheet";
import { MenuRow } from "./MenuRow";

interface OptionRowProps<Value> {
    icon: IconName;
    onChange: (value: Value) => void;
    options: readonly { description?: string; label: string; value: Value }[];
    title: string;
    value: Value;
}

/** A menu row that shows the selected option and opens a sheet with the others. */
export function OptionRow<Value extends null | number | string>({
    icon,
    ...props
}: OptionRowProps<Value>): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    const selectedOption = props.options.find((option) => option.value === props.value);
    return (
        <>
            <MenuRow
                icon={icon}
                onPress={() => setIsOpen(true)}
                title={props.title}
                value={selectedOption?.label}
            />
            <OptionSheet isOpen={isOpen} onClose={() => setIsOpen(false)} {...props} />
        </>
    );
}
