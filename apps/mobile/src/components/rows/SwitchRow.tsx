import type { ReactNode } from "react";

import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { twMerge } from "tailwind-merge";

import { usePlatform } from "../../platform";
import { TRANSITION_DURATION_MS } from "../../theme";
import { MenuRow, type MenuRowProps } from "./MenuRow";

const THUMB_OFFSET = 20;

interface SwitchRowProps extends Pick<
    MenuRowProps,
    "icon" | "iconTone" | "isDisabled" | "subtitle" | "title"
> {
    onChange: (value: boolean) => unknown;
    value: boolean;
}

/** The whole row is the switch, so that it is one touch target and one screen-reader element. */
export function SwitchRow({ onChange, value, ...props }: SwitchRowProps): ReactNode {
    const { haptics } = usePlatform();
    return (
        <MenuRow
            aria-checked={value}
            hasChevron={false}
            onPress={() => {
                haptics.play("selection");
                return onChange(!value);
            }}
            role="switch"
            trailing={<SwitchIndicator isOn={value} />}
            {...props}
        />
    );
}

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [
            {
                translateX: withTiming(isOn ? THUMB_OFFSET : 0, {
                    duration: TRANSITION_DURATION_MS,
                }),
            },
        ],
    }));
    return (
        <View
            className={twMerge(
                "w-[51px] flex-row rounded-full p-0.5",
                isOn ? "bg-accent" : "bg-border-strong",
            )}
        >
            <Animated.View style={thumbStyle}>
                <View className="h-[27px] w-[27px] rounded-full bg-on-accent" />
            </Animated.View>
        </View>
    );
}
