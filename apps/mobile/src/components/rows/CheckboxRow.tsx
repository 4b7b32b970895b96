import type { ReactNode } from "react";

import { usePlatform } from "../../platform";
import { Icon } from "../Icon";
import { ListRow, type ListRowProps } from "./ListRow";

interface CheckboxRowProps extends Omit<ListRowProps, "onPress" | "trailing"> {
    onChange: (value: boolean) => void;
    value: boolean;
}

export function CheckboxRow({ onChange, value, ...props }: CheckboxRowProps): ReactNode {
    const { haptics } = usePlatform();
    return (
        <ListRow
            aria-checked={value}
            onPress={() => {
                haptics.play("selection");
                onChange(!value);
            }}
            role="checkbox"
            trailing={
                <Icon
                    name={value ? "checkmark-circle" : "ellipse-outline"}
                    size={24}
                    tone={value ? "accent" : "muted"}
                />
            }
            {...props}
        />
    );
}
