import type { ReactNode } from "react";

import { useMember } from "@kontor/client/members";

import { Avatar } from "../../components";

interface MemberAvatarProps {
    id: string;
    isOnline?: boolean;
    size?: number;
}

export function MemberAvatar({ size = 34, ...props }: MemberAvatarProps): ReactNode {
    const member = useMember(props.id);
    return <Avatar name={member?.displayName ?? ""} size={size} {...props} />;
}
