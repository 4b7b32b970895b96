import type { ReactNode } from "react";

import { View } from "react-native";

import { type IconName, MenuRow, Sheet } from "../../components";
import { PersonPicker } from "./PersonPicker";

interface PersonSheetProps {
    /** The first row, which selects null. */
    emptyOption: { icon: IconName; title: string };
    includesInactive?: boolean;
    isOpen: boolean;
    onChange: (userId: null | string) => void;
    onClose: () => void;
    title: string;
    value: null | string;
}

/** A choice of one member or none, which closes when a row is pressed. */
export function PersonSheet({
    emptyOption,
    includesInactive,
    onChange,
    value,
    ...props
}: PersonSheetProps): ReactNode {
    function selectUser(userId: null | string): void {
        props.onClose();
        onChange(userId);
    }

    return (
        <Sheet isFullHeight {...props}>
            <PersonPicker
                header={
                    <View className="px-4">
                        <MenuRow
                            hasChevron={false}
                            onPress={() => selectUser(null)}
                            {...emptyOption}
                        />
                    </View>
                }
                includesInactive={includesInactive}
                onSelect={({ id }) => selectUser(id)}
                selectedId={value}
            />
        </Sheet>
    );
}
