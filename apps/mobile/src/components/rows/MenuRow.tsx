import type { ReactNode } from "react";

import type { Tone } from "../../theme";

import { CountBadge } from "../Badge";
import { Icon, IconBadge, type IconName } from "../Icon";
import { Text } from "../Text";
import { ListRow, type ListRowProps } from "./ListRow";

export interface MenuRowProps extends ListRowProps {
    badgeCount?: number;
    /** Defaults to true when the row has `onPress`. */
    hasChevron?: boolean;
    icon?: IconName;
    iconTone?: Tone;
    value?: string;
    valueTone?: Tone;
}

export function MenuRow({
    badgeCount = 0,
    hasChevron,
    icon,
    iconTone,
    trailing,
    value,
    valueTone,
    ...props
}: MenuRowProps): ReactNode {
    return (
        <ListRow
            leading={icon && <IconBadge name={icon} tone={iconTone} />}
            numberOfLines={3}
            trailing={
                <>
                    {value !== undefined && (
                        <Text
                            className="max-w-[40%] text-right"
                            numberOfLines={2}
                            tone={valueTone}
                            variant="caption"
                        >
                            {value}
                        </Text>
                    )}
                    {trailing}
                    <CountBadge count={badgeCount} />
                    {(hasChevron ?? props.onPress !== undefined) && (
                        <Icon name="chevron-forward" size={16} tone="muted" />
                    )}
                </>
            }
            {...props}
        />
    );
}
