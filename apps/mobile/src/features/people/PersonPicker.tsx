import type { Member } from "@kontor/client/api";
import type { ReactNode } from "react";

import type { PeopleListOptions } from "./PeopleList";

import { useTranslation } from "react-i18next";

import { Icon, ListRow } from "../../components";
import { MemberAvatar } from "./MemberAvatar";
import { PeopleList } from "./PeopleList";

interface PersonPickerProps extends PeopleListOptions {
    includesInactive?: boolean;
    /** A returned promise shows progress in the row. */
    onSelect: (member: Member) => unknown;
    selectedId?: string | null;
}

/** A searchable list for choosing one member. It fills its parent and scrolls. */
export function PersonPicker({ onSelect, selectedId, ...props }: PersonPickerProps): ReactNode {
    const { t } = useTranslation("people");
    return (
        <PeopleList
            renderMember={(member) => (
                <ListRow
                    leading={<MemberAvatar id={member.id} />}
                    onPress={() => onSelect(member)}
                    subtitle={member.email}
                    title={member.displayName}
                    trailing={
                        member.id === selectedId && (
                            <Icon
                                label={t("selected")}
                                name="checkmark-circle"
                                size={24}
                                tone="accent"
                            />
                        )
                    }
                />
            )}
            {...props}
        />
    );
}
