import type { ReactNode } from "react";

import { useMembersById } from "@kontor/client/members";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MenuRow } from "../../components";
import { MemberAvatar, PersonSheet } from "../people";

interface AssigneeRowProps {
    onChange: (userId: string | null) => void;
    value: string | null;
}

export function AssigneeRow({ onChange, value }: AssigneeRowProps): ReactNode {
    const { t } = useTranslation("tasks");
    const membersById = useMembersById();
    const [isOpen, setIsOpen] = useState(false);

    return (
        <>
            <MenuRow
                icon="person-outline"
                onPress={() => setIsOpen(true)}
                subtitle={value === null ? t("assignee.none") : membersById.get(value)?.displayName}
                title={t("assignee.title")}
                trailing={value !== null && <MemberAvatar id={value} size={26} />}
            />
            <PersonSheet
                emptyOption={{ icon: "person-remove-outline", title: t("assignee.none") }}
                isOpen={isOpen}
                onChange={onChange}
                onClose={() => setIsOpen(false)}
                title={t("assignee.title")}
                value={value}
            />
        </>
    );
}
