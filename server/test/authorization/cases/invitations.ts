import type { AuthorizationCases, OperationInput, Scenario } from "../authorization-case.ts";

import { createInvitation, NEW_PASSWORD } from "../../support/accounts.ts";

async function arrangeInvitation({ server }: Scenario): Promise<OperationInput> {
    const { token } = await createInvitation(server);
    return { body: { deviceName: "Phone", displayName: "Ines", password: NEW_PASSWORD, token } };
}

export const invitationCases: AuthorizationCases = {
    inviteMembers: {
        arrange: ({ owner }) => ({
            body: { emails: [`new.${owner.email}`], role: "member" },
            privateValues: ["/invite#"],
        }),
        nonMember: "forbidden",
        otherOrg: "filtered",
    },
    previewInvitation: { isPublic: true, arrange: arrangeInvitation },
    acceptInvitation: { isPublic: true, arrange: arrangeInvitation },
    getInvitationPage: { isPublic: true, arrange: () => ({}) },
};
