import type { MailAddress } from "@kontor/client/api";
import type { ReactNode } from "react";

import { getDisplayName } from "@kontor/client/mail";
import { useMembersById } from "@kontor/client/members";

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

/** Only for an address that the member chose: a sender's address does not prove who wrote. */
export function RecipientAvatar({ address }: { address: MailAddress }): ReactNode {
    const member = [...useMembersById().values()].find(({ email }) => email === address.email);
    return <CorrespondentAvatar address={address} memberId={member?.id ?? null} />;
}
