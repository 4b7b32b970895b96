import type { ReactNode } from "react";

import { useId } from "react";
import { View } from "react-native";
import Svg, {
    Circle,
    Defs,
    LinearGradient,
    Path,
    Pattern,
    RadialGradient,
    Rect,
    Stop,
} from "react-native-svg";

import { useTheme } from "../../theme";

const GRID_SIZE = 26;

/** A grid that fades out downwards, with a glow in the top right corner. */
export function AuthBackdrop(): ReactNode {
    const { colors, scheme } = useTheme();
    const id = useId();
    return (
        <View aria-hidden className="pointer-events-none absolute left-0 right-0 top-0 h-[460px]">
            <Svg height="100%" width="100%">
                <Defs>
                    <Pattern
                        height={GRID_SIZE}
                        id={`${id}grid`}
                        patternUnits="userSpaceOnUse"
                        width={GRID_SIZE}
                    >
                        <Path
                            d={`M${GRID_SIZE} 0H0V${GRID_SIZE}`}
                            fill="none"
                            stroke={colors.border}
                        />
                    </Pattern>
                    <LinearGradient id={`${id}fade`} x1="0" x2="0" y1="0" y2="1">
                        <Stop offset="0" stopColor={colors.background} stopOpacity={0.3} />
                        <Stop offset="1" stopColor={colors.background} />
                    </LinearGradient>
                    <RadialGradient id={`${id}glow`}>
                        <Stop
                            offset="0"
                            stopColor={colors.accent}
                            stopOpacity={scheme === "dark" ? 0.26 : 0.14}
                        />
                        <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
                    </RadialGradient>
                </Defs>
                <Rect fill={`url(#${id}grid)`} height="100%" width="100%" />
                <Rect fill={`url(#${id}fade)`} height="100%" width="100%" />
                <Circle cx="100%" cy={0} fill={`url(#${id}glow)`} r={290} />
            </Svg>
        </View>
    );
}
