import { vars } from "nativewind";
import { createContext, type ReactNode, use } from "react";
import { View } from "react-native";

import { type ColorScheme, getCssVariables, type ThemeColors, themeColors } from "./tokens";

const ColorSchemeContext = createContext<ColorScheme>("dark");

const variableStyles = {
    dark: vars(getCssVariables("dark")),
    light: vars(getCssVariables("light")),
};

interface ThemeScopeProps {
    children: ReactNode;
    /** By default the scope fills its parent. */
    className?: string;
    scheme: ColorScheme;
}

/** Applies `scheme` to the class names and `useTheme` calls below it. */
export function ThemeScope({ children, className = "flex-1", scheme }: ThemeScopeProps): ReactNode {
    return (
        <ColorSchemeContext value={scheme}>
            <View className={className} style={variableStyles[scheme]}>
                {children}
            </View>
        </ColorSchemeContext>
    );
}

export function useTheme(): { colors: ThemeColors; scheme: ColorScheme } {
    const scheme = use(ColorSchemeContext);
    return { colors: themeColors[scheme], scheme };
}
