import type { ReactNode } from "react";

import Svg, { Path } from "react-native-svg";

import { useTheme } from "../theme";

/** The stepped gable with a keyhole; assets/mark.svg has the same path. */
export function Logo({ size = 48 }: { size?: number }): ReactNode {
    const { colors } = useTheme();
    return (
        <Svg aria-hidden height={size} viewBox="0 0 48 48" width={size}>
            <Path
                d="M4 48V22h7v-8h6V7h4V0h6v7h4v7h6v8h7v26zM22 31.6 20.5 40h7L26 31.6a5 5 0 1 0-4 0z"
                fill={colors.accent}
                fillRule="evenodd"
            />
        </Svg>
    );
}
