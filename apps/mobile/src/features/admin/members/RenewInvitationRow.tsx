import type { Member } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useInviteMembers } from "@kontor/client/admin";
import { useTranslation } from "react-i18next";

import { SecretRow } from "./SecretRow";

export function RenewInvitationRow({ member: { email, role } }: { member: Member }): ReactNode {
    const { t } = useTranslation("admin");
    const inviteMembers = useInviteMembers();
    return (
        <SecretRow
            createSecret={async () => {
                const { invitations } = await inviteMembers.mutateAsync({ emails: [email], role });
                // There is none if the member has just joined; the screen then shows them as active.
                const [invitation] = invitations;
                return invitation && { expiresAt: invitation.expiresAt, value: invitation.link };
            }}
            icon="link-outline"
            recipient={email}
            subtitle={t("invite.renewSummary")}
            title={t("invite.renew")}
        />
    );
}
