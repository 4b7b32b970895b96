import type { ListRowProps } from "../rows/ListRow";

import { View } from "react-native";

import { Icon } from "../Icon";

/** Turns a `ListRow` into a checkbox, whose mark replaces the row's 40 pt icon or avatar. */
export function getSelectionRowProps(
    isSelected: boolean,
    onToggle: () => void,
): Partial<ListRowProps> {
    return {
        "aria-checked": isSelected,
        isHighlighted: isSelected,
        leading: (
            <View className="h-10 w-10 items-center justify-center">
                <Icon
                    name={isSelected ? "checkmark-circle" : "ellipse-outline"}
                    size={28}
                    tone={isSelected ? "accent" : "muted"}
                />
            </View>
        ),
        onPress: onToggle,
        role: "checkbox",
    };
}
