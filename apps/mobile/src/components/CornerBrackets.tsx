import type { ReactNode } from "react";

import { View } from "react-native";

const cornerClassNames = [
    "left-0 top-0 border-l border-t",
    "right-0 top-0 border-r border-t",
    "bottom-0 left-0 border-b border-l",
    "bottom-0 right-0 border-b border-r",
];

/** Draws four brackets 4 pt outside the corners of its parent. */
export function CornerBrackets(): ReactNode {
    return (
        <View className="pointer-events-none absolute -bottom-1 -left-1 -right-1 -top-1">
            {cornerClassNames.map((className) => (
                <View
                    className={`absolute h-2.5 w-2.5 border-accent-text ${className}`}
                    key={className}
                />
            ))}
        </View>
    );
}
