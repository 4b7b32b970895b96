import type { ReactNode } from "react";

import { Pressable } from "react-native";

import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";
import { useAsyncAction } from "../use-async-action";
import { Sheet, type SheetProps } from "./Sheet";

export interface SheetAction {
    icon: IconName;
    isDestructive?: boolean;
    label: string;
    /** The rejection of a returned promise is shown as a toast. */
    onPress: () => unknown;
}

interface ActionSheetProps extends Omit<SheetProps, "isFullHeight"> {
    /** `false` entries are skipped, so that an entry can be `canEdit && {...}`. */
    actions: readonly (false | SheetAction)[];
}

/** A menu that closes when an action is pressed. `children` appear above the actions. */
export function ActionSheet({ actions, children, ...props }: ActionSheetProps): ReactNode {
    return (
        <Sheet {...props}>
            {children}
            {actions.map(
                (action) =>
                    action && (
                        <ActionRow action={action} key={action.label} onClose={props.onClose} />
                    ),
            )}
        </Sheet>
    );
}

function ActionRow({ action, onClose }: { action: SheetAction; onClose: () => void }): ReactNode {
    const { runAction } = useAsyncAction(() => {
        onClose();
        return action.onPress();
    });
    const tone = action.isDestructive ? "accent" : "body";
    return (
        <Pressable
            aria-label={action.label}
            className="min-h-[50px] flex-row items-center gap-4 px-4 py-2 active:bg-surface-elevated"
            onPress={runAction}
            role="button"
        >
            <Icon name={action.icon} size={22} tone={tone} />
            <Text className="flex-1 font-normal" tone={tone} variant="barTitle">
                {action.label}
            </Text>
        </Pressable>
    );
}
