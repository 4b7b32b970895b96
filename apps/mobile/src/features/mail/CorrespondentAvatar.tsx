import type { MailAddress } from "@kontor/client/api";
import type { ReactNode } from "react";

import { getDisplayName } from "@kontor/client/mail";

import { Avatar } from "../../components";
import { MemberAvatar } from "../people";

interface CorrespondentAvatarProps {
    address: MailAddress;
    memberId: string | null;
}

export function CorrespondentAvatar({ address, memberId }: CorrespondentAvatarProps): ReactNode {
    return memberId ? (
        <MemberAvatar id={memberId} size={40} />
    ) : (
        <Avatar id={address.email} name={getDisplayName(address)} />
    );
}
