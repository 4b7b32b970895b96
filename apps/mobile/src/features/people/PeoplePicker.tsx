import type { ReactNode } from "react";

import type { PeopleListOptions } from "./PeopleList";

import { CheckboxRow } from "../../components";
import { MemberAvatar } from "./MemberAvatar";
import { PeopleList } from "./PeopleList";

interface PeoplePickerProps extends PeopleListOptions {
    onChange: (selectedIds: string[]) => void;
    selectedIds: readonly string[];
}

/** A searchable list for choosing several members. It fills its parent and scrolls. */
export function PeoplePicker({ onChange, selectedIds, ...props }: PeoplePickerProps): ReactNode {
    return (
        <PeopleList
            renderMember={({ displayName, email, id }) => (
                <CheckboxRow
                    leading={<MemberAvatar id={id} />}
                    onChange={(isSelected) =>
                        onChange(
                            isSelected
                                ? [...selectedIds, id]
                                : selectedIds.filter((selectedId) => selectedId !== id),
                        )
                    }
                    subtitle={email}
                    title={displayName}
                    value={selectedIds.includes(id)}
                />
            )}
            retainedIds={selectedIds}
            {...props}
        />
    );
}
