import type { Member } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useIsPresent } from "@kontor/client/chat";
import { useSession } from "@kontor/client/session";
import { useTranslation } from "react-i18next";

import { Avatar, ListRow, StatusBadge } from "../../../components";

interface ChannelMemberRowProps {
    isCreator: boolean;
    member: Member;
    onPress: (member: Member) => void;
}

export function ChannelMemberRow({ isCreator, member, onPress }: ChannelMemberRowProps): ReactNode {
    const { t } = useTranslation("chat");
    const isSelf = useSession().userId === member.id;
    const isPresent = useIsPresent(member.id);

    return (
        <ListRow
            leading={
                <Avatar id={member.id} isOnline={isPresent} name={member.displayName} size={34} />
            }
            onPress={isSelf ? undefined : () => onPress(member)}
            subtitle={member.email}
            title={isSelf ? t("members.self", { name: member.displayName }) : member.displayName}
            trailing={isCreator && <StatusBadge label={t("members.creator")} />}
        />
    );
}
