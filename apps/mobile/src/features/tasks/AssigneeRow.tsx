import type { ReactNode } from "react";

import { useMembersById } from "@kontor/client/members";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MenuRow, Sheet } from "../../components";
import { MemberAvatar, PersonPicker } from "../people";

interface AssigneeRowProps {
    onChange: (userId: string | null) => void;
    value: string | null;
}

export function AssigneeRow({ onChange, value }: AssigneeRowProps): ReactNode {
    const { t } = useTranslation("tasks");
    const membersById = useMembersById();
    const [isOpen, setIsOpen] = useState(false);

    function selectAssignee(userId: string | null): void {
        setIsOpen(false);
        onChange(userId);
    }

    return (
        <>
            <MenuRow
                icon="person-outline"
                onPress={() => setIsOpen(true)}
                subtitle={value === null ? t("assignee.none") : membersById.get(value)?.displayName}
                title={t("assignee.title")}
                trailing={value !== null && <MemberAvatar id={value} size={26} />}
            />
            <Sheet
                isFullHeight
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
                title={t("assignee.title")}
            >
                <PersonPicker
                    header={
                        <View className="px-4">
                            <MenuRow
                                hasChevron={false}
                                icon="person-remove-outline"
                                onPress={() => selectAssignee(null)}
                                title={t("assignee.none")}
                            />
                        </View>
                    }
                    onSelect={({ id }) => selectAssignee(id)}
                    selectedId={value}
                />
            </Sheet>
        </>
    );
}
